package seed

type location struct {
	text     string
	lat, lng float64
}

type parent struct {
	email, name, phone string
	home               location
}

var (
	riveraHome = location{"412 Alder Street", 41.975, -87.672}

	dana   = parent{"dana@example.com", "Dana Rivera", "312-555-0117", riveraHome}
	sam    = parent{"sam@example.com", "Sam Rivera", "312-555-0118", riveraHome}
	priya  = parent{"priya@example.com", "Priya Shah", "312-555-0163", location{"88 Linden Avenue", 41.988, -87.661}}
	marcus = parent{"marcus@example.com", "Marcus Bell", "312-555-0129", location{"1507 Hawthorn Road", 41.961, -87.69}}
)

// circle holds the ids of what has been seeded.
type circle struct {
	id, path                   string
	dana, sam, priya, marcus   user
	maya, leo, zoe, omar, theo string
	grandmaJo                  string
}

func (s *seeder) seedCircle() circle {
	c := circle{dana: s.signUp(dana), sam: s.signUp(sam), priya: s.signUp(priya), marcus: s.signUp(marcus)}
	c.id = c.dana.createRow("/circles", object{"name": "Northside", "timeZone": getLocalTimeZone()})
	c.path = "/circles/" + c.id
	for _, row := range c.dana.getCircleRows(c.id).Circles {
		for _, member := range []user{c.sam, c.priya, c.marcus} {
			member.postJSON("/circles/join", object{"inviteCode": row.InviteCode})
		}
	}

	kidsPath := c.path + "/kids"
	coParent := []any{c.sam.id}
	c.maya = c.dana.createRow(kidsPath, object{"name": "Maya", "color": "#2F6FDE", "guardianUserIds": coParent})
	c.leo = c.dana.createRow(kidsPath, object{
		"name": "Leo", "color": "#C2540A", "guardianUserIds": coParent, "driverNotes": "Needs a booster seat.",
	})
	c.zoe = c.priya.createRow(kidsPath, object{"name": "Zoe", "color": "#C9377E", "driverNotes": "Peanut allergy. EpiPen in her bag."})
	c.omar = c.priya.createRow(kidsPath, object{"name": "Omar", "color": "#8257DE"})
	c.theo = c.marcus.createRow(kidsPath, object{"name": "Theo", "color": "#2B8140"})
	c.grandmaJo = c.dana.createRow(c.path+"/stand-in-drivers", object{"name": "Grandma Jo", "phone": "312-555-0142"})
	return c
}

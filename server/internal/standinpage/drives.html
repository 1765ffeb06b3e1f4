{{- define "status" -}}
{{if .IsCancelled}}<span class="pill error">Cancelled</span>
{{- else if .Slot.IsConfirmed}}<span class="pill settled">Confirmed</span>
{{- else}}<span class="pill warning">Unconfirmed</span>
{{- end}}
{{- end -}}

{{- define "people" -}}
<div class="section">
<p>{{with .Riders}}Riding: {{range $index, $rider := .}}{{if $index}}, {{end}}<b><bdi>{{$rider.FirstName}}</bdi></b>{{end}}{{else}}No riders yet{{end}}</p>
{{- range .Riders}}{{if .DriverNotes}}
<p class="caption note"><b><bdi>{{.FirstName}}</bdi>:</b> <bdi>{{.DriverNotes}}</bdi></p>
{{- end}}{{end}}
{{- range .Contacts}}
<a class="link icon-call" href="tel:{{.Phone}}"><span>Call <bdi>{{.FirstName}}</bdi> · {{.PhoneText}}</span></a>
{{- end}}
</div>
{{- end -}}

{{- define "fields" -}}
<input type="hidden" name="driveSlotId" value="{{.Slot.ID}}">
<input type="hidden" name="expectedArriveAt" value="{{.DueAt.UTC.Format "2006-01-02T15:04:05Z07:00"}}">
<input type="hidden" name="expectedLocationText" value="{{.Venue}}">
<input type="hidden" name="driveHash" value="{{.CalculateHash}}">
{{- end -}}

{{- if .Drives -}}
<div class="row">
<h2 class="heading">Your drives</h2>
{{if .HasCalendar}}<a class="link icon-calendar" href="{{.Path}}/calendar.ics">Add to calendar</a>{{end}}
</div>
{{- else -}}
<section class="message stack">
<span class="badge settled icon-clock"></span>
<h2>No drives coming up</h2>
<p>Keep this link. When you’re asked to drive, the details will be here.</p>
</section>
{{- end}}

{{- if gt (len .UnconfirmedDrives) 1}}
<form class="stack" method="post" action="{{.Path}}/answer">
{{- range .UnconfirmedDrives}}{{template "fields" .}}{{end}}
<button class="large" name="isAccepted" value="true">Confirm {{len .UnconfirmedDrives}} drives</button>
</form>
{{- end}}

{{- range .Drives}}
<article class="card padded stack{{if .IsCancelled}} cancelled{{end}}" id="{{.Slot.ID}}">
<div>
<p class="row"><b class="caption">{{.DateText}}</b>{{template "status" .}}</p>
<h3 class="heading"><bdi>{{.Title}}</bdi></h3>
</div>
<ul class="route">
{{- $isOverdue := not (or .IsUpcoming .IsCancelled)}}
{{- if $isOverdue}}
<li class="icon-clock"><div>Leave now{{if .Slot.IsConfirmed}}, if you haven’t yet{{end}}</div></li>
{{- else}}
<li class="icon-clock"><div>Leave by <span>{{.LeaveByText}}</span></div></li>
{{- end}}
<li class="icon-pin"><div><b>{{.Kind}} {{if $isOverdue}}was due {{end}}at <span>{{.DueText}}</span></b>{{with .Venue}}<p class="caption"><bdi>{{.}}</bdi></p>{{end}}</div></li>
</ul>
{{- if not .IsCancelled}}{{template "people" .}}{{end}}
{{- if not .IsCancelled}}
<form class="answers" method="post" action="{{$.Path}}/answer">
{{template "fields" .}}
{{if not .Slot.IsConfirmed}}<button name="isAccepted" value="true">I’ll drive</button>{{end}}
<details>
<summary class="button secondary"><span class="when-closed">I can’t</span><span class="when-open">Never mind</span></summary>
<div class="stack error">
<p>We’ll take this drive off your list and tell the parents.</p>
<button class="danger" name="isAccepted" value="false">Yes, tell the parents</button>
</div>
</details>
</form>
{{- end}}
</article>
{{- end}}

{{- define "summary" -}}
<time>{{.Month}} <b>{{.Day}}</b></time><div><h2><bdi>{{.Label}}</bdi></h2><p>{{.Weekday}}
{{- range $index, $name := .Names}}{{if $index}},{{else}} ·{{end}} <bdi>{{$name}}</bdi>{{end}}{{.Remaining}}</p></div>
{{- end -}}

{{with .Notice}}<p class="notice icon-check">{{.}}</p>{{end}}
<form class="stack" method="post" action="{{.Path}}/claim#slot">
{{- if .HasNameField}}
{{- /* Enter presses a form's first button. This one does nothing, because the form is in no dialog. */}}
<button class="visually-hidden" formmethod="dialog" tabindex="-1" aria-hidden="true"></button>
<div>
<label for="guestName">Your name</label>
<div class="field icon-person"><input id="guestName" name="guestName" value="{{.GuestName}}" placeholder="First and last" required autocomplete="name" autocapitalize="words" enterkeyhint="done" dir="auto"
{{- if .NameError}} autofocus aria-invalid="true" aria-describedby="nameError"{{end}}></div>
{{- with .NameError}}<p class="field-error" id="nameError" role="alert">{{.}}</p>{{end}}
</div>
{{- end}}
{{with .Note}}<div class="card padded"><b class="caption">From the organizer</b><p class="note" dir="auto">{{.}}</p></div>{{end}}
{{- with .Slots}}
<ul class="card slots">
{{- range .}}
<li{{if .IsTarget}} id="slot"{{end}}{{if .IsCancelled}} class="cancelled"{{end}}>{{template "summary" .}}
{{- if .ClaimableID}}<button name="slotId" value="{{.ClaimableID}}" aria-label="Claim {{.AccessibleName}}">Claim</button>
{{- else if .OwnClaimID -}}
<button class="secondary" name="claimId" value="{{.OwnClaimID}}" formaction="{{$.Path}}/release?slot={{.ID}}#slot" formnovalidate aria-label="Release {{.AccessibleName}}">Release</button>
<a class="link icon-calendar" href="{{$.Path}}/calendar.ics">Add to calendar</a>
{{- else}}<span class="pill">{{.Status}}</span>
{{- end}}</li>
{{- end}}
</ul>
{{- end}}
</form>
{{- with .PastSlots}}
<details>
<summary class="link icon-clock">Earlier slots ({{len .}})</summary>
<ul class="card slots">
{{- range .}}
<li{{if .IsCancelled}} class="cancelled"{{end}}>{{template "summary" .}}<span class="pill">{{.Status}}</span></li>
{{- end}}
</ul>
</details>
{{- end}}

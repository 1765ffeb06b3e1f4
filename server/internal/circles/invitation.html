<section class="message stack">
<h2>Share the driving</h2>
<p>Join your circle to see who drives, who rides and who brings the snacks.</p>
</section>
<a class="button large" href="thirdrow://join/{{.InviteCode}}">Open Thirdrow</a>
<section class="card padded stack">
<div>
<h2>Your invite code</h2>
<p class="caption">No app yet? Install Thirdrow, sign in, and join with this code.</p>
</div>
<p class="invite-code settled" translate="no">{{slice .InviteCode 0 4}} {{slice .InviteCode 4}}</p>
{{- with .AppStoreURL}}
<a class="button secondary" href="{{.}}">Get it on the App Store</a>
{{- end}}
{{- with .PlayStoreURL}}
<a class="button secondary" href="{{.}}">Get it on Google Play</a>
{{- end}}
</section>

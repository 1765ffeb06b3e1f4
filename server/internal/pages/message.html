<section class="message stack">
<span class="badge settled icon-{{.Message.Icon}}"></span>
<h2>{{.Message.Heading}}</h2>
<p>{{.Message.Text}}</p>
</section>

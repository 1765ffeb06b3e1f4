<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Title}} · {{.Eyebrow}}</title>
<link rel="icon" href="ICON_PATH">
<link rel="stylesheet" href="STYLESHEET_PATH">
</head>
<body>
<header><p><bdi>{{.Eyebrow}}</bdi></p><h1><bdi>{{.Title}}</bdi></h1></header>
<main>
{{- with .Confirmation}}<p class="banner icon-check" role="status">{{.}}</p>{{end}}
{{- with .Refusal}}<p class="banner error icon-alert" role="alert">{{.}}</p>{{end}}
{{template "content" .}}
</main>
<footer class="caption"><b>Thirdrow</b> · Every kid has a ride.</footer>
</body>
</html>

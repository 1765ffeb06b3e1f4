<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F4F8F6;color:#12302C;font:15px/22px Poppins,'Segoe UI',Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
    <tr>
      <td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#0B7A6D;color:#FFFFFF">
        <div style="font-size:22px;line-height:28px;font-weight:800">Thirdrow</div>
        <div style="font-size:13px">Every kid has a ride.</div>
      </td>
    </tr>
    <tr>
      <td style="padding:24px;border:1px solid #CBE4DF;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:20px;line-height:28px">{{.Heading}}</h1>
        {{with .Highlight}}
        <div style="margin:16px 0;padding:16px;border-radius:12px;background:#D6EFEA;color:#08544B;font-size:30px;line-height:38px;font-weight:800;letter-spacing:6px;text-align:center">{{.}}</div>
        {{end}}
        {{range splitLines .Body}}
        {{if .IsListItem}}
        <div style="margin-top:8px;padding-left:14px;text-indent:-10px">{{.Text}}</div>
        {{else if .IsListHeading}}
        <h2 style="margin:20px 0 0;color:#08544B;font-size:15px">{{.Text}}</h2>
        {{else}}
        <div style="margin-top:8px">{{.Text}}</div>
        {{end}}
        {{end}}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#4A635F;font-size:13px;line-height:18px">{{.Footer}}</td>
    </tr>
  </table>
</body>
</html>

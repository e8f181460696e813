<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f6ff; color: #0e1226; font: 16px/1.5 Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; background: #ffffff; border-radius: 16px">
      {% block content %}{% endblock %}
    </div>
    <p style="color: #566080; font-size: 13px; text-align: center">Night Patrol Guard</p>
  </body>
</html>

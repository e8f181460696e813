{% extends "layout.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 22px">Choose a new password</h1>
<p>Hello {{ name }}. Type this code in the Night Patrol app:</p>
<p style="padding: 16px; background: #f4f6ff; border-radius: 12px; font: bold 28px monospace; letter-spacing: 4px; text-align: center">{{ code }}</p>
<p>It works once, for {{ lifetime_minutes }} minutes. If you did not ask for it, ignore this e-mail: your password has not changed.</p>
{% endblock %}

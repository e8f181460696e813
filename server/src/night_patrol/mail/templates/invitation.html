{% extends "layout.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 22px">{{ inviter_name }} invited you to Night Patrol</h1>
<p>Hello {{ name }}. Open the Night Patrol app, tap “Enter your code”, and type this e-mail address and code:</p>
<p style="padding: 16px; background: #f4f6ff; border-radius: 12px; font: bold 28px monospace; letter-spacing: 4px; text-align: center">{{ code }}</p>
<p>The code works once, for {{ lifetime_days }} days.</p>
{% endblock %}

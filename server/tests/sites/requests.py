SITE_BODY = {"name": "Mill Court", "timezone": "Europe/London"}

def build_invitation_body(site, **fields):
    defaults = {
        "email": "new@example.com",
        "name": "Jas Kaur",
        "role": "guard",
        "siteIds": [str(site.id)],
    }
    return defaults | fields

from dataclasses import dataclass

import httpx

from tests.incidents.requests import build_declaration, insert_incident


@dataclass
class DeclaredFile:
    """An attachment of a stored report, with the requests that its author can make."""

    client: httpx.AsyncClient
    guard: httpx.Auth
    incident_id: object
    id: str

    @property
    def upload_path(self):
        return f"/incidents/{self.incident_id}/attachments"

    def encode_form(self, content):
        """Return the headers and the body of an upload."""
        files = {"file": ("recording.mp4", content, "video/mp4")}
        request = httpx.Request("POST", "http://test", data={"id": self.id}, files=files)
        return request.headers, request.read()

    async def upload_content(self, content):
        headers, body = self.encode_form(content)
        return await self.post_body(headers, body)

    async def post_body(self, headers, body):
        return await self.client.post(
            self.upload_path, headers=headers, content=body, auth=self.guard
        )

    async def fetch_incident(self, user=None):
        response = await self.client.get(f"/incidents/{self.incident_id}", auth=user or self.guard)
        return response.json()

    async def fetch_attachment(self, user=None):
        return (await self.fetch_incident(user))["attachments"][0]


async def create_declared_file(client, context, guard, site, kind, **fields):
    declaration = build_declaration(kind, **fields)
    incident = await insert_incident(context, guard, site, attachments=[declaration])
    return DeclaredFile(client, guard, incident.id, declaration["id"])

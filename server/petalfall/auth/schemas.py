from petalfall.schemas import ApiModel


class EditorSession(ApiModel):
    token: str
    expires_in_seconds: int

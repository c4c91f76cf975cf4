from petalfall.errors import Issue


class RefusedMediaError(Exception):
    """A file's content violates a media rule."""

    def __init__(self, code: str, message: str, limit: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.limit = limit

    def create_issue(self, media_key: str) -> Issue:
        message = f"{media_key}: {self}"
        return Issue(code=self.code, message=message, media_key=media_key, limit=self.limit)


def create_missing_media_issue(media_key: str) -> Issue:
    return RefusedMediaError("missing_media", "The server lacks this file.").create_issue(media_key)

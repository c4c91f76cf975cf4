"""Drafts shared between devices, with optimistic concurrency."""

import json
import threading
from datetime import UTC, datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker, undefer

from petalfall.drafts.models import StoredDraft
from petalfall.drafts.schemas import Draft, DraftSummary, DraftUpdate
from petalfall.errors import ConflictError, InvalidInputError, NotFoundError
from petalfall.issues import MAX_ISSUE_COUNT
from petalfall.media.errors import create_missing_media_issue
from petalfall.media.service import MediaService
from petalfall.serialization import encode_json, format_time


def summarize_draft(draft: StoredDraft) -> DraftSummary:
    return DraftSummary.model_validate(draft, from_attributes=True)


def check_revision(draft: StoredDraft | None, expected_revision: int) -> None:
    revision = draft.revision if draft else 0
    if revision != expected_revision:
        message = f"The stored revision is {revision}, not {expected_revision}."
        raise ConflictError("draft_conflict", message, revision=revision)


class DraftService:
    def __init__(self, sessions: sessionmaker[Session], media: MediaService) -> None:
        self._sessions = sessions
        self._media = media
        # Makes each revision check atomic with the write that follows it.
        self._write_lock = threading.Lock()

    def list_drafts(self) -> list[DraftSummary]:
        with self._sessions() as session:
            drafts = session.scalars(select(StoredDraft).order_by(StoredDraft.saved_at.desc()))
            return [summarize_draft(draft) for draft in drafts]

    def get_draft(self, draft_id: str) -> Draft:
        draft = self._find_draft(draft_id)
        if draft is None:
            raise NotFoundError("draft_not_found", f"No draft has the id {draft_id}.")
        return Draft(
            **dict(summarize_draft(draft)),
            content=json.loads(draft.content),
            media_keys=draft.media_keys,
        )

    def save_draft(self, draft_id: str, update: DraftUpdate) -> DraftSummary:
        try:
            content = encode_json(update.content)
        except ValueError as error:
            raise InvalidInputError("invalid_request", f"content: {error}") from error
        self._check_media(update.media_keys)
        with self._write_lock:
            draft = self._find_draft(draft_id)
            values = (update.name, update.media_keys, content)
            # A retry after a lost reply finds its own content, which is no conflict.
            if draft and (draft.name, draft.media_keys, draft.content) == values:
                return summarize_draft(draft)
            check_revision(draft, update.base_revision)
            draft = draft or StoredDraft(id=draft_id)
            draft.name, draft.media_keys, draft.content = values
            draft.revision = update.base_revision + 1
            draft.saved_at = format_time(datetime.now(UTC))
            with self._sessions.begin() as session:
                session.add(draft)
            return summarize_draft(draft)

    def delete_draft(self, draft_id: str, revision: int) -> None:
        with self._write_lock:
            if draft := self._find_draft(draft_id):
                check_revision(draft, revision)
                with self._sessions.begin() as session:
                    session.execute(delete(StoredDraft).where(StoredDraft.id == draft_id))

    def _find_draft(self, draft_id: str) -> StoredDraft | None:
        # A session of its own: SQLite cannot turn a read into a write once another has committed.
        with self._sessions() as session:
            return session.get(StoredDraft, draft_id, options=[undefer(StoredDraft.content)])

    def _check_media(self, keys: list[str]) -> None:
        if missing_keys := self._media.find_missing_keys(keys):
            issues = [create_missing_media_issue(key) for key in missing_keys[:MAX_ISSUE_COUNT]]
            raise InvalidInputError("invalid_media", issues[0].message, issues=issues)

from typing import Annotated

from fastapi import Path

from petalfall.auth.dependencies import create_editor_router
from petalfall.dependencies import ServicesDependency
from petalfall.drafts.schemas import Draft, DraftSummary, DraftUpdate
from petalfall.error_handlers import describe_errors
from petalfall.limits import MAX_DRAFT_BYTES

DraftId = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

router = create_editor_router("drafts", MAX_DRAFT_BYTES)


@router.get("/drafts")
def list_drafts(services: ServicesDependency) -> list[DraftSummary]:
    """List the drafts, most recently saved first."""
    return services.drafts.list_drafts()


@router.get("/drafts/{draft_id}", responses=describe_errors(404))
def get_draft(services: ServicesDependency, draft_id: DraftId) -> Draft:
    return services.drafts.get_draft(draft_id)


@router.put("/drafts/{draft_id}", responses=describe_errors(409))
def save_draft(services: ServicesDependency, draft_id: DraftId, body: DraftUpdate) -> DraftSummary:
    """Create or replace a draft, unless `baseRevision` is stale."""
    return services.drafts.save_draft(draft_id, body)


@router.delete("/drafts/{draft_id}", status_code=204, responses=describe_errors(409))
def delete_draft(services: ServicesDependency, draft_id: DraftId, revision: int) -> None:
    """Delete a draft, unless `revision` is stale. Deleting an absent draft succeeds."""
    services.drafts.delete_draft(draft_id, revision)

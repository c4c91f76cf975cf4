from typing import Annotated

from fastapi import APIRouter, Query

from petalfall.error_handlers import describe_errors
from petalfall.limits import MAX_TEXT_LENGTH
from petalfall.taxonomy.schemas import TaxonMatch
from petalfall.taxonomy.service import match_taxon

router = APIRouter(tags=["taxonomy"])


@router.get("/taxonomy", response_model_exclude_unset=True, responses=describe_errors(422))
def check_taxon(name: Annotated[str, Query(max_length=MAX_TEXT_LENGTH)]) -> TaxonMatch:
    """Look up a scientific name, ignoring case, spacing and a trailing author."""
    return match_taxon(name)

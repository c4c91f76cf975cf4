"""Matches the crop and the pests of an entry."""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

from petalfall.bundles.schemas import PestKind
from petalfall.spreadsheets.matching.context import MatchContext, NameIndex
from petalfall.spreadsheets.parsing.entries import Entry, PestRating
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import Row
from petalfall.spreadsheets.text import get_name_key, strip_footnote_marks

PEST_NAME_LENGTHS = range(2, 81)
LIST_SEPARATORS = re.compile(r" ?[,;/&] ?| and ", re.IGNORECASE)


class PestMatch(NamedTuple):
    pest: Row
    kind: PestKind
    rating: int | None
    is_target: bool


class PestMatcher:
    def __init__(
        self, context: MatchContext, entries: list[Entry], default_kind: PestKind | None
    ) -> None:
        self._context = context
        self._default_kind = default_kind
        self._crop_index = NameIndex(context.catalog.tables["crops"])
        self._get_pest_index = cache(
            lambda crop_id: NameIndex(context.catalog.find_rows("pests", "cropId", crop_id))
        )
        # A pest's kind may be written on only one of its rows.
        self._stated_kinds: dict[str, set[PestKind]] = defaultdict(set)
        for entry in entries:
            if "pest" in entry.values and "kind" in entry.values:
                self._stated_kinds[get_name_key(entry.values["pest"])].add(entry.values["kind"])

    def match_crop(self, entry: Entry) -> Row:
        context, index = self._context, self._crop_index
        if crop := context.find_by_id("crop", entry, index):
            return crop
        name = entry.values.get("crop")
        if not name:
            raise RowError("missing_crop", "crop")
        if crops := index.find_rows(name):
            return crops[0]
        near_crops = index.find_near_rows(name, allow_part=True)
        return context.offer_near_matches(entry, "crop", name, near_crops) or context.create_row(
            "crop", name, None, imageKey=None
        )

    def _find_pest(self, entry: Entry, crop: Row, name: str) -> Row | None:
        index = self._get_pest_index(crop["id"])
        kind = entry.values.get("kind")
        if pests := index.find_rows(name):
            pest = next((pest for pest in pests if kind in (None, pest["kind"])), None)
            if pest is None:
                raise RowError("kind_mismatch", "kind", value=name)
            return pest
        near_pests = [
            pest
            for pest in index.find_near_rows(name, allow_part=True)
            if kind in (None, pest["kind"])
        ]
        return self._context.offer_near_matches(entry, "pest", name, near_pests, crop)

    def _match_pest(self, entry: Entry, crop: Row, pest_rating: PestRating) -> PestMatch:
        name, rating, is_target = pest_rating
        if pest := self._find_pest(entry, crop, name):
            return PestMatch(pest, pest["kind"], rating, is_target)
        if len(strip_footnote_marks(name)) not in PEST_NAME_LENGTHS:
            raise RowError("invalid_pest_name", "pest", value=name)
        stated_kinds = self._stated_kinds.get(get_name_key(name), set())
        kind = entry.values.get("kind") or min(stated_kinds, default=self._default_kind)
        if kind is None:
            raise RowError("missing_kind", "kind", value=name)
        blank_fields = dict.fromkeys(["scientificName", "taxonKey", "thumbKey"])
        pest = self._context.create_row("pest", name, crop["id"], cropId=crop["id"], **blank_fields)
        return PestMatch(pest, kind, rating, is_target)

    def _split_names(self, crop: Row, cell: str) -> list[str]:
        """Split a cell that lists known pests. Any other cell is one name."""
        index = self._get_pest_index(crop["id"])
        names = LIST_SEPARATORS.split(cell)
        return names if not index.find_rows(cell) and all(map(index.find_rows, names)) else [cell]

    def match_pests(self, entry: Entry, crop: Row) -> list[PestMatch]:
        rating = entry.values.get("efficacy")
        pest_ratings = entry.pest_ratings
        if pest := self._context.find_by_id("pest", entry, self._get_pest_index(crop["id"])):
            if pest["cropId"] != crop["id"]:
                raise RowError("id_mismatch", "pestId", name=pest["name"])
            kind: PestKind = entry.values.get("kind") or pest["kind"]
            return [PestMatch(pest, kind, rating, True)]
        if not pest_ratings and "pest" in entry.values:
            names = self._split_names(crop, entry.values["pest"])
            pest_ratings = [PestRating(name, rating, True) for name in names]
        return [self._match_pest(entry, crop, pest_rating) for pest_rating in pest_ratings]

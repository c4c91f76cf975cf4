"""The state that the matchers of one import share."""

import hashlib
from collections.abc import Callable, Iterable
from typing import Any

from rapidfuzz import fuzz, process, utils

from petalfall.spreadsheets.catalog import Catalog
from petalfall.spreadsheets.parsing.entries import Entry
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import Choice, ColumnField, ImportOptions, Question, Row
from petalfall.spreadsheets.text import get_name_key, strip_footnote_marks

NEW_CHOICE = Choice(id="new", label="")
MAX_NEAR_MATCHES = 3
MAX_COMPARED_LENGTH = 100
MIN_SPELLING_SCORE = 82

TABLES: dict[ColumnField, str] = {
    "crop": "crops",
    "pest": "pests",
    "product": "tradeProducts",
    "ingredient": "activeIngredients",
}
ID_FIELDS: dict[ColumnField, ColumnField] = {
    "crop": "cropId",
    "pest": "pestId",
    "product": "productId",
    "ingredient": "ingredientId",
}


def create_digest(*parts: object) -> str:
    return hashlib.sha256(repr(parts).encode()).hexdigest()[:16]


def prepare_name(name: str) -> str:
    return utils.default_process(name[:MAX_COMPARED_LENGTH])


class NameIndex:
    """Rows by name, regardless of case and spacing."""

    def __init__(self, rows: Iterable[Row]) -> None:
        self._rows_by_key: dict[str, list[Row]] = {}
        for row in rows:
            self._rows_by_key.setdefault(get_name_key(row["name"]), []).append(row)
        self._prepared_names = {
            key: prepare_name(rows[0]["name"]) for key, rows in self._rows_by_key.items()
        }
        self._near_keys: dict[str, list[str]] = {}

    def find_rows(self, name: str) -> list[Row]:
        return self._rows_by_key.get(get_name_key(name), [])

    def find_near_rows(self, name: str, *, allow_part: bool) -> list[Row]:
        """Find misspellings and, with `allow_part`, a name whose words the other contains."""
        if name not in self._near_keys:
            searches: list[tuple[Callable[..., float], int]] = [
                (fuzz.ratio, MIN_SPELLING_SCORE),
                *[(fuzz.token_set_ratio, 100)] * allow_part,
            ]
            keys = [
                key
                for scorer, cutoff in searches
                for _, _, key in process.extract(
                    prepare_name(name),
                    self._prepared_names,
                    scorer=scorer,
                    score_cutoff=cutoff,
                    limit=MAX_NEAR_MATCHES,
                )
            ]
            self._near_keys[name] = list(dict.fromkeys(keys))[:MAX_NEAR_MATCHES]
        return [self._rows_by_key[key][0] for key in self._near_keys[name]]


class MatchContext:
    def __init__(self, catalog: Catalog, entries: list[Entry], options: ImportOptions) -> None:
        self.catalog = catalog
        self.options = options
        self.questions: dict[str, Question] = {}
        # Rows that wait for an answer. They are matched as if it were "new", and left out.
        self.pending_rows: set[int] = set()
        self._new_rows: dict[tuple[Any, ...], Row] = {}
        self._id_names = {
            (field, entry.values[id_field], get_name_key(entry.values[field]))
            for entry in entries
            for field, id_field in ID_FIELDS.items()
            if id_field in entry.values and field in entry.values
        }

    def is_new(self, field: ColumnField, row: Row) -> bool:
        return self.catalog.get_row(TABLES[field], row["id"]) is None

    def create_id(self, field: ColumnField, *identity: object) -> str:
        """Derive an unused id from `identity`, so that one file always gives the same ids."""
        row_id = f"{field}-{create_digest(*identity)}"
        while self.catalog.get_row(TABLES[field], row_id):
            row_id = f"{field}-{create_digest(row_id)}"
        return row_id

    def create_row(self, field: ColumnField, name: str, scope: object, **fields: Any) -> Row:
        """Return the one new row for `name` within `scope`, spelled as it first appears."""
        identity = (field, get_name_key(name), scope)
        if identity not in self._new_rows:
            row_id = self.create_id(field, *identity)
            self._new_rows[identity] = {"id": row_id, "name": strip_footnote_marks(name), **fields}
        return self._new_rows[identity]

    def find_by_id(self, field: ColumnField, entry: Entry, rivals: NameIndex | None) -> Row | None:
        """Return the row that the entry's id names. An id that the catalog lacks is ignored.

        Another name renames the row, unless it shows that the id was copied with the cells:
        the file uses the id with the stored name too, or the name is that of one of `rivals`.
        """
        id_field = ID_FIELDS[field]
        row = self.catalog.get_row(TABLES[field], entry.values.get(id_field))
        name = entry.values.get(field)
        if row and name:
            stored_key = get_name_key(row["name"])
            is_copied = (field, row["id"], stored_key) in self._id_names or (
                rivals and rivals.find_rows(name)
            )
            if is_copied and get_name_key(name) != stored_key:
                raise RowError("id_mismatch", id_field, name=row["name"])
        return row

    def ask(
        self, row_numbers: list[int], identity: tuple[object, ...], **fields: Any
    ) -> str | None:
        """Record a question for the rows, and return the id of the editor's choice, if any."""
        question_id = create_digest(fields["type"], fields["field"], *identity)
        question = self.questions.get(question_id)
        if question is None:
            question = self.questions[question_id] = Question(id=question_id, **fields)
            answer = self.options.answers.get(question_id)
            if any(choice.id == answer for choice in question.choices):
                question.answer = answer
        question.rows += [number for number in row_numbers if [number] != question.rows[-1:]]
        if question.answer is None:
            self.pending_rows.update(row_numbers)
        return question.answer

    def offer_near_matches(
        self, entry: Entry, field: ColumnField, name: str, rows: list[Row], crop: Row | None = None
    ) -> Row | None:
        """Return the one of `rows` that the editor says `name` means, if any."""
        if not rows:
            return None
        answer = self.ask(
            [entry.row_number],
            (get_name_key(name), crop and crop["id"], *(row["id"] for row in rows)),
            type="nearMatch",
            field=field,
            name=name,
            context=crop and crop["name"],
            choices=[*(Choice(id=row["id"], label=row["name"]) for row in rows), NEW_CHOICE],
        )
        return next((row for row in rows if row["id"] == answer), None)

"""What is known of a sheet before its rows are parsed, and what the editor is told about it."""

from typing import get_args

from openpyxl.utils import get_column_letter

from petalfall.bundles.schemas import PestKind
from petalfall.spreadsheets.parsing.cells import DECIMAL_COMMA, DECIMAL_POINT, DecimalStyle
from petalfall.spreadsheets.parsing.columns import (
    Column,
    expand_pairs,
    format_headers,
    group_columns,
    map_columns,
)
from petalfall.spreadsheets.parsing.footnotes import Footnotes
from petalfall.spreadsheets.parsing.headers import find_header_kinds
from petalfall.spreadsheets.parsing.ratings import RatingTable
from petalfall.spreadsheets.parsing.table import find_table
from petalfall.spreadsheets.problems import ColumnLabel, create_problem, format_list, shorten_text
from petalfall.spreadsheets.reading.grid import Grid
from petalfall.spreadsheets.schemas import (
    ColumnField,
    ColumnMapping,
    ImportLayout,
    ImportOptions,
    Problem,
)

SAMPLE_COUNT = 3
MAX_LISTED_RATINGS = 60


class Layout:
    def __init__(self, grid: Grid, options: ImportOptions) -> None:
        self.grid = grid
        self.options = options
        self.table = find_table(grid, options.header_row)
        self.columns, self._column_problems = map_columns(self.table, options.columns)
        self.columns_by_field = group_columns(expand_pairs(self.columns))
        self.is_wide = "pestRating" in self.columns_by_field
        self.row_count = len(self.table.data_rows) + sum(
            problem.severity == "row" for problem in self.table.problems
        )
        self.decimal_style = self._detect_decimal_style()
        self.suggested_kind = self._suggest_kind()
        notes = [*self.table.titles, *self.table.text_rows.values()]
        self.footnotes = Footnotes(notes)
        rating_columns = self.get_columns("efficacy", "pestRating")
        self.ratings = RatingTable(
            self._list_cells(rating_columns),
            [column.header for column in rating_columns],
            notes,
            options,
        )

    def get_columns(self, *fields: ColumnField) -> list[Column]:
        return [column for field in fields for column in self.columns_by_field.get(field, [])]

    def get_label(self, field: ColumnField | None) -> ColumnLabel | None:
        columns = self.get_columns(field) if field else []
        return columns[0].label if columns else None

    def _list_cells(self, columns: list[Column]) -> list[str]:
        return [row.get_cell(column.index) for column in columns for row in self.table.data_rows]

    def _detect_decimal_style(self) -> DecimalStyle:
        if self.grid.delimiter in (None, ","):
            return "point"
        cells = self._list_cells(self.get_columns("rateText", "fieldEIQ", "maxSeasonAmount"))
        cells += self._list_cells(self.get_columns("phi", "rei")) * (self.grid.delimiter == ";")
        has_commas = any(map(DECIMAL_COMMA.search, cells))
        return "comma" if has_commas and not any(map(DECIMAL_POINT.search, cells)) else "unknown"

    def _suggest_kind(self) -> PestKind | None:
        columns = self.get_columns("pest", "group", "product")
        kinds = {kind for column in columns for kind in find_header_kinds(column.header)}
        return kinds.pop() if len(kinds) == 1 else None

    def _has_blank_cells(self) -> bool:
        cell_lists = (self._list_cells([column]) for column in self.get_columns("crop", "pest"))
        return any(any(cells) and not all(cells) for cells in cell_lists)

    def _list_blockers(self) -> list[Problem]:
        options = self.options
        requirements = {
            "missing_name_column": self.get_columns("product", "productId", "ingredient"),
            "missing_crop_column": self.get_columns("crop", "cropId")
            or options.crop
            or options.heading_field == "crop",
            "missing_pest_column": self.get_columns("pest", "pestId", "pestRating")
            or options.pest
            or options.heading_field == "pest",
        }
        unmet_codes = [code for code, is_met in requirements.items() if not is_met]
        return [*self._column_problems, *map(create_problem, unmet_codes)]

    def _list_column_notices(self) -> list[Problem]:
        notices = []
        if not self.get_columns("ingredient", "ingredientId"):
            notices.append(create_problem("no_ingredient_column"))
        if self.get_columns("product"):
            notices += [
                create_problem("no_interval_column", field=field)
                for field in ("phi", "rei")
                if field not in self.columns_by_field
            ]
        for field in get_args(ColumnField):
            columns = self.get_columns(field)
            headers = format_headers(columns)
            if field == "pestRating" and columns:
                notices.append(create_problem("wide_shape", headers=headers))
            elif field == "efficacy" and len(columns) > 1:
                notices.append(create_problem("lowest_rating", headers=headers))
            elif len(columns) > 1:
                notices.append(create_problem("combined_columns", headers=headers, field=field))
        if ignored := [column for column in self.columns if column.values and not column.field]:
            notices.append(create_problem("ignored_columns", headers=format_headers(ignored)))
        return notices

    def list_problems(self) -> list[Problem]:
        """List the problems and notices about the file as a whole."""
        problems = self._list_blockers() + self._list_column_notices()
        if not self.row_count:
            problems.append(create_problem("no_data_rows"))
        if other_sheets := [name for name in self.grid.sheets if name != self.grid.sheet]:
            sheet = self.grid.sheet or ""
            problems.append(
                create_problem("other_sheets", sheet=sheet, sheets=format_list(other_sheets))
            )
        if self.grid.hidden_rows:
            problems.append(create_problem("hidden_rows", rows=format_list(self.grid.hidden_rows)))
        if self.ratings.is_scale_ambiguous and not self.options.rating_scale:
            problems.append(create_problem("assumed_scale"))
        rated = [item for item in self.ratings.list_mappings() if item.rating is not None]
        if any(item.text not in (str(item.rating), f"{item.rating}.0") for item in rated):
            mapping = ", ".join(f"{item.text} → {item.rating}" for item in rated)
            problems.append(create_problem("converted_ratings", mapping=mapping))
        return problems

    def describe(self) -> ImportLayout:
        headings = list(self.table.get_headings().values())
        return ImportLayout(
            sheets=self.grid.sheets,
            sheet=self.grid.sheet,
            header_row=self.table.header_row,
            row_count=self.row_count,
            shape="wide" if self.is_wide else "long",
            columns=[
                ColumnMapping(
                    index=column.index,
                    letter=get_column_letter(column.index + 1),
                    header=shorten_text(column.header),
                    field=column.field,
                    samples=list(map(shorten_text, column.values[:SAMPLE_COUNT])),
                )
                for column in self.columns
            ],
            suggested_kind=self.suggested_kind,
            headings=list(map(shorten_text, headings[:SAMPLE_COUNT])),
            has_blank_cells=self._has_blank_cells(),
            rating_scale=self.ratings.scale,
            is_rating_scale_ambiguous=self.ratings.is_scale_ambiguous,
            ratings=self.ratings.list_mappings()[:MAX_LISTED_RATINGS],
            problems=self.list_problems(),
        )

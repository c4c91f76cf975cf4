"""Builds small spreadsheets and runs imports on them."""

import csv
import io

from openpyxl import Workbook

from petalfall.spreadsheets.importer import preview_import, read_layout
from petalfall.spreadsheets.matching.change_set import apply_changes
from petalfall.spreadsheets.schemas import ImportOptions, SprayTables
from tests.support.bundles import create_bundle

DEFAULT_CELLS = {"Crop": "Peach", "Pest": "Brown rot", "Kind": "disease", "Product": "Alpha 50W"}


def create_tables(**overrides):
    return SprayTables.model_validate(create_bundle(**overrides)).dump_tables()


def create_rows(*records):
    """Return a header and a row per record, with `DEFAULT_CELLS` under each record's own."""
    headers = list({header: None for record in [DEFAULT_CELLS, *records] for header in record})
    return [
        headers,
        *([(DEFAULT_CELLS | item).get(name, "") for name in headers] for item in records),
    ]


def write_csv(rows, **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode()


def write_xlsx(rows, edit_sheet=None):
    workbook = Workbook()
    for row in rows:
        workbook.active.append([None if cell == "" else cell for cell in row])
    if edit_sheet:
        edit_sheet(workbook.active)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


class Result:
    """A preview, and the tables that accepting it gives."""

    def __init__(self, content, tables, options):
        self.preview = preview_import(content, tables, ImportOptions(**options))
        self.changes = self.preview.changes
        self.questions = self.preview.questions
        self.tables = apply_changes(tables, self.changes)
        self.products = self.tables["tradeProducts"]
        self.errors = [item for item in self.preview.problems if item.severity != "notice"]
        self.error_codes = [item.code for item in self.errors]
        self.codes = [item.code for item in self.preview.problems]

    def get_names(self, table):
        return [row["name"] for row in self.tables[table]]

    def get_product(self, name):
        (product,) = [row for row in self.products if row["name"] == name]
        return product

    def get_ingredients(self, product_name):
        product_id = self.get_product(product_name)["id"]
        links = self.tables["productIngredients"]
        ids = {link["ingredientId"] for link in links if link["productId"] == product_id}
        return [row for row in self.tables["activeIngredients"] if row["id"] in ids]

    def get_ratings(self):
        """Return the ratings by (pest name, ingredient name)."""
        rows = self.tables["pests"] + self.tables["activeIngredients"]
        names = {row["id"]: row["name"] for row in rows}
        return {
            (names[row["pestId"]], names[row["ingredientId"]]): row["rating"]
            for row in self.tables["efficacies"]
        }


def import_file(content, tables=None, **options):
    content = content.encode() if isinstance(content, str) else content
    return Result(content, tables or {}, options)


def import_records(*records, tables=None, **options):
    return import_file(write_csv(create_rows(*records)), tables, **options)


def import_answering(choice_id, *records, tables=None):
    """Import `records`, and give `choice_id` as the answer to the one question."""
    (question,) = import_records(*records, tables=tables).questions
    return import_records(*records, tables=tables, answers={question.id: choice_id})


def describe_layout(content, **options):
    content = content.encode() if isinstance(content, str) else content
    return read_layout(content, ImportOptions(**options)).describe()

"""Row changes over a catalog."""

from petalfall.spreadsheets.catalog import KEY_FIELDS, Catalog, RowKey, get_row_key
from petalfall.spreadsheets.schemas import Row, RowChange, Tables


class ChangeSet:
    def __init__(self, catalog: Catalog) -> None:
        self.catalog = catalog
        # None removes the row.
        self.rows: dict[str, dict[RowKey, Row | None]] = {table: {} for table in KEY_FIELDS}

    def put_row(self, table: str, row: Row) -> None:
        key = get_row_key(table, row)
        if row != self.catalog.get_row(table, *key):
            self.rows[table][key] = row

    def add_link(self, table: str, link: Row) -> None:
        """Add `link` unless it is stored, possibly with more fields."""
        if self.catalog.get_row(table, *get_row_key(table, link)) is None:
            self.put_row(table, link)

    def remove_rows(self, table: str, rows: list[Row]) -> None:
        self.rows[table].update(dict.fromkeys(get_row_key(table, row) for row in rows))

    def is_removed(self, table: str, row: Row) -> bool:
        return self.rows[table].get(get_row_key(table, row), row) is None

    def list_changes(self) -> list[RowChange]:
        return [
            RowChange(table=table, before=self.catalog.get_row(table, *key), after=row)
            for table, rows in self.rows.items()
            for key, row in rows.items()
        ]


def apply_changes(tables: Tables, changes: list[RowChange]) -> Tables:
    rows_by_key = Catalog(tables).rows_by_key
    for change in changes:
        rows = rows_by_key[change.table]
        if change.after:
            rows[get_row_key(change.table, change.after)] = change.after
        elif change.before:
            del rows[get_row_key(change.table, change.before)]
    return {table: list(rows.values()) for table, rows in rows_by_key.items()}

"""Matches an entry to one product's directions on one crop."""

from collections import defaultdict

from petalfall.spreadsheets.matching.context import NEW_CHOICE, MatchContext, NameIndex
from petalfall.spreadsheets.parsing.entries import AMOUNT_FIELDS, NOTE_FIELDS, Entry
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import Choice, QuestionType, Row
from petalfall.spreadsheets.text import get_name_key, get_text_key

NEW_PRODUCT_FIELDS = {"rateText": "", "phiDays": None, "reiHours": None, "toxicity": "unknown"}


class ProductMatcher:
    def __init__(self, context: MatchContext, crop_entries: list[tuple[Row, Entry]]) -> None:
        self._context = context
        catalog = context.catalog
        products_by_crop = defaultdict(list)
        for product in catalog.tables["tradeProducts"]:
            for crop_id in catalog.get_product_crop_ids(product):
                products_by_crop[crop_id].append(product)
        self._indexes: dict[str, NameIndex] = defaultdict(
            lambda: NameIndex([]),
            {crop_id: NameIndex(products) for crop_id, products in products_by_crop.items()},
        )
        # A product that some row matches exactly is never offered as the meaning of another row.
        self._listed_ids = {entry.values.get("productId") for _, entry in crop_entries}
        self._listed_names = set()
        for crop, entry in crop_entries:
            if name := entry.values.get("product"):
                self._listed_names.add((crop["id"], get_name_key(name)))
                namesakes = self._indexes[crop["id"]].find_rows(name)
                self._listed_ids.update(row["id"] for row in filter_exact(namesakes, entry))

    def _find_namesakes(self, entry: Entry, crop: Row, name: str) -> list[Row]:
        index = self._indexes[crop["id"]]
        if namesakes := index.find_rows(name):
            return namesakes
        near_products = [
            product
            for product in index.find_near_rows(name, allow_part=True)
            if (crop["id"], get_name_key(product["name"])) not in self._listed_names
        ]
        product = self._context.offer_near_matches(entry, "product", name, near_products, crop)
        return index.find_rows(product["name"]) if product else []

    def _ask_for_product(
        self, question_type: QuestionType, entry: Entry, crop: Row, products: list[Row]
    ) -> Row | None:
        rate = entry.values.get("rateText")
        get_pests = self._context.catalog.get_product_pests
        choices = [
            Choice(
                id=row["id"],
                label=row["name"],
                product=row,
                pest_names=[
                    pest["name"] for pest in get_pests(row["id"]) if pest["cropId"] == crop["id"]
                ],
            )
            for row in products
        ]
        answer = self._context.ask(
            [entry.row_number],
            (
                crop["id"],
                get_text_key(rate or ""),
                entry.values.get("organic"),
                *(row["id"] for row in products),
            ),
            type=question_type,
            field="product",
            name=products[0]["name"],
            context=crop["name"],
            value=rate,
            choices=[*choices, NEW_CHOICE],
        )
        return next((row for row in products if row["id"] == answer), None)

    def _choose_product(
        self, entry: Entry, crop: Row, pests: list[Row], namesakes: list[Row]
    ) -> Row | None:
        if products := filter_exact(namesakes, entry):
            catalog = self._context.catalog
            targeting_products = [
                product
                for product in products
                if any(catalog.get_row("productTargets", product["id"], row["id"]) for row in pests)
            ]
            products = targeting_products if len(targeting_products) == 1 else products
            if len(products) == 1:
                return products[0]
            return self._ask_for_product("whichProduct", entry, crop, products)
        if products := [row for row in namesakes if row["id"] not in self._listed_ids]:
            has_new_rate = all(has_organic_flag(row, entry) for row in products)
            question_type: QuestionType = "newRate" if has_new_rate else "whichProduct"
            return self._ask_for_product(question_type, entry, crop, products)
        return None

    def ask_about_old_notes(self, entry: Entry, crop: Row, product: Row) -> None:
        """Where a number changes, its stored note may be obsolete or may still protect workers."""
        for field, note_field in NOTE_FIELDS.items():
            interval, note = entry.values.get(field), product.get(note_field)
            stored_amount = product.get(AMOUNT_FIELDS[field])
            if not note or not interval or interval.note:
                continue
            if stored_amount in (None, interval.amount):
                continue
            answer = self._context.ask(
                [entry.row_number],
                (product["id"], crop["id"], interval.amount),
                type="oldNote",
                field=field,
                name=product["name"],
                context=crop["name"],
                value=str(interval),
                choices=[Choice(id="keep", label=note), Choice(id="remove", label=note)],
            )
            if answer == "keep":
                entry.values[field] = interval._replace(note=note)

    def match_product(self, entry: Entry, crop: Row, pests: list[Row]) -> Row | None:
        context, values = self._context, entry.values
        if product := context.find_by_id("product", entry, None):
            crop_ids = context.catalog.get_product_crop_ids(product)
            if crop_ids and crop["id"] not in crop_ids:
                raise RowError("id_mismatch", "productId", name=product["name"])
            return product
        if "product" not in values:
            return None
        namesakes = self._find_namesakes(entry, crop, values["product"])
        if product := self._choose_product(entry, crop, pests, namesakes):
            return product
        organic = values.get(
            "organic", bool(namesakes) and all(row["organic"] for row in namesakes)
        )
        return context.create_row(
            "product",
            namesakes[0]["name"] if namesakes else values["product"],
            (crop["id"], organic, get_text_key(values.get("rateText", ""))),
            cropId=crop["id"],
            organic=organic,
            **NEW_PRODUCT_FIELDS,
        )


def has_organic_flag(product: Row, entry: Entry) -> bool:
    return entry.values.get("organic") in (None, product["organic"])


def filter_exact(namesakes: list[Row], entry: Entry) -> list[Row]:
    """Keep the products with the entry's flag and rate. A blank cell agrees with any value."""
    products = [product for product in namesakes if has_organic_flag(product, entry)]
    rate_key = get_text_key(entry.values.get("rateText", ""))
    same_rate = [product for product in products if get_text_key(product["rateText"]) == rate_key]
    return same_rate if same_rate or rate_key else products

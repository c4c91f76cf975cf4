import pytest


def check_name(client, name):
    return client.get("/taxonomy", params={"name": name}).json()


@pytest.mark.parametrize(
    "name",
    [
        "Monilinia fructicola",
        "  monilinia \t FRUCTICOLA ",
        "Monilinia fructicola (G. Winter) Honey",
        "Monilinia fructicola(G.Winter) Honey, 1928",
        "monilinia fructicola (g. winter) honey",
        "monilinia fructicola honey, 1928",
        "monilinia fructicola wint.",
        "Monilinia fructicola de Bary et al., 1928",
        "Monilinia fructicola (Honey, 1928)",
    ],
)
def test_case_spacing_and_author_are_ignored(client, name):
    assert check_name(client, name) == {"taxonKey": 2583315, "matched": True}


@pytest.mark.parametrize(
    ("name", "suggested_name"),
    [
        ("Conotrachelus nenufar", "Conotrachelus nenuphar"),
        ("Pseudomonas syringae pv. morsprunorum", "Pseudomonas syringae"),
        ("Fusarium oxysporum f. sp. fragariae", "Fusarium oxysporum"),
        ("Colletotrichum acutatum species complex", "Colletotrichum acutatum"),
        ("Monilinia laxa, Monilinia fructicola", "Monilinia laxa"),
        ("Monilinia laxa (Aderh.) and M. fructicola (Winter)", "Monilinia laxa"),
    ],
)
def test_near_miss_is_only_a_suggestion(client, name, suggested_name):
    expected = {"taxonKey": None, "matched": False, "suggestedName": suggested_name}
    assert check_name(client, name) == expected


@pytest.mark.parametrize("name", ["", "Monilinia", "Homo sapiens", "\0"])
def test_unknown_name_has_no_suggestion(client, name):
    assert check_name(client, name) == {"taxonKey": None, "matched": False}

from functools import cache

from babel import Locale

# CLDR territories that are groupings or placeholders and have no postal addresses.
NON_COUNTRY_CODES = {"CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "UN", "XA", "XB", "ZZ"}


@cache
def get_country_names() -> dict[str, str]:
    """Return the English country names by alpha-2 code, sorted by name."""
    return {
        code: name
        for code, name in sorted(Locale("en").territories.items(), key=lambda item: item[1])
        if code.isalpha() and code not in NON_COUNTRY_CODES
    }

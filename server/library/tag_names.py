import unicodedata


def normalize_tag_name(name: str) -> str:
    """Returns the uniqueness key of `name`. The app computes the same key offline."""
    return " ".join(unicodedata.normalize("NFKC", name).split()).lower()

from django import template

from backup.signing import sign_download_url

register = template.Library()


@register.filter
def sign_url(key: str) -> str:
    return sign_download_url(key).url

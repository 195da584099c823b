"""Serves DiskObjectStore's signed URLs with the status codes that S3 uses."""

import re
import shutil
import time
from pathlib import Path
from tempfile import NamedTemporaryFile

from django.http import HttpRequest, HttpResponse
from django.utils.crypto import constant_time_compare
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from backup.models import FILE_EXTENSIONS
from dev.storage import DiskObjectStore, compute_signature

SIGNED_UPLOAD_HEADERS = ["Content-Length", "Content-Type", "If-None-Match"]
CONTENT_TYPES = {".jpg": "image/jpeg"} | {
    extension: content_type for content_type, extension in FILE_EXTENSIONS.items()
}


@csrf_exempt
@require_http_methods(["GET", "PUT"])
def handle_object_request(request: HttpRequest, key: str) -> HttpResponse:
    if not _has_valid_signature(request, key):
        return HttpResponse(status=403)
    return _put_object(request, key) if request.method == "PUT" else _get_object(request, key)


def _has_valid_signature(request: HttpRequest, key: str) -> bool:
    header_names = SIGNED_UPLOAD_HEADERS if request.method == "PUT" else []
    header_values = [request.headers.get(name, "") for name in header_names]
    expires = request.GET.get("expires", "")
    expected_signature = compute_signature(str(request.method), key, expires, header_values)
    is_authentic = constant_time_compare(request.GET.get("signature", ""), expected_signature)
    return is_authentic and time.time() < int(expires)


def _put_object(request: HttpRequest, key: str) -> HttpResponse:
    store = DiskObjectStore()
    if store.exists(key):
        return HttpResponse(status=412)
    with NamedTemporaryFile() as body:
        shutil.copyfileobj(request, body)
        body.flush()
        if body.tell() != int(request.headers["Content-Length"]):
            return HttpResponse(status=400)
        store.upload_object(key, Path(body.name), content_type=request.headers["Content-Type"])
    return HttpResponse()


def _get_object(request: HttpRequest, key: str) -> HttpResponse:
    store = DiskObjectStore()
    size_bytes = store.get_object_size(key)
    if size_bytes is None:
        return HttpResponse(status=404)
    byte_range = _parse_range(request.headers.get("Range", ""), size_bytes)
    start, stop = byte_range or (0, size_bytes)
    if byte_range and start >= stop:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})

    with store.open(key) as file:
        file.seek(start)
        content = file.read(stop - start)
    headers = {"Accept-Ranges": "bytes", "Content-Type": CONTENT_TYPES[Path(key).suffix]}
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{stop - 1}/{size_bytes}"
    return HttpResponse(content, status=206 if byte_range else 200, headers=headers)


def _parse_range(header: str, size_bytes: int) -> tuple[int, int] | None:
    """Returns the half-open byte interval, or None if `header` is not a single byte range."""
    if match := re.fullmatch(r"bytes=(\d+)-(\d*)", header):
        stop = int(match[2]) + 1 if match[2] else size_bytes
        return int(match[1]), min(stop, size_bytes)
    if match := re.fullmatch(r"bytes=-(\d+)", header):
        return max(size_bytes - int(match[1]), 0), size_bytes
    return None

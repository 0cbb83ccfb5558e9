"""Sends oversized input to an API process whose memory is capped."""

import io
import re
import resource
import time
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import aiohttp
import psutil

from faults import payloads
from faults.client import FaultError, RetryingClient
from faults.deployment import Deployment
from faults.payloads import MEBIBYTE

MEMORY_CAP_BYTES = 512 * MEBIBYTE
MAX_REFUSAL_SECONDS = 10
MAX_PEAK_MEBIBYTES = 160
JSON_PATH, IMAGE_PATH, IMPORT_PATH = "/applications", "/admin/images", "/admin/imports/growers"


@dataclass(frozen=True)
class Case:
    name: str
    path: str
    body: object
    expected_status: int


def build_cases() -> Iterator[Case]:
    yield Case("JSON of 200 MiB", JSON_PATH, io.BytesIO(b" " * 200 * MEBIBYTE), 413)
    yield Case("Chunked JSON of 4 GiB", JSON_PATH, payloads.stream_spaces(4096), 413)
    yield Case("500,000 nested arrays", JSON_PATH, b"[" * 500_000 + b"]" * 500_000, 422)
    yield Case("150,000 nested objects", JSON_PATH, b'{"a":' * 150_000 + b"1" + b"}" * 150_000, 422)
    yield Case("900 arrays in a field", JSON_PATH, b'{"name":%b}' % (b"[" * 900 + b"]" * 900), 422)
    yield Case("Integer of 900,000 digits", JSON_PATH, b'{"name":%b}' % (b"9" * 900_000), 422)
    permissions = b'{"permissions":[%b1]}' % (b"1," * 500_000)
    yield Case("500,000 invalid list items", "/admin/growers", permissions, 422)
    members = b'{%b"name":1}' % b"".join(b'"%x":1,' % index for index in range(100_000))
    yield Case("100,000 unknown members", "/admin/growers", members, 422)

    yield Case("Image of 30 MiB", IMAGE_PATH, _build_form(bytes(30 * MEBIBYTE)), 413)
    yield Case("PNG of 2 GB of pixels", IMAGE_PATH, _build_form(payloads.build_png(22_500)), 413)
    comment_bomb = payloads.build_png(1, text_mebibytes=payloads.BOMB_MEBIBYTES)
    yield Case("PNG with a 2 GB comment", IMAGE_PATH, _build_form(comment_bomb), 422)

    yield Case("Chunked import of 4 GiB", IMPORT_PATH, payloads.stream_spaces(4096), 413)
    yield Case("CSV line of 90 MiB", IMPORT_PATH, io.BytesIO(b"," * 90 * MEBIBYTE), 422)
    long_row = b"account\n" + b'"\n",,,,,,,,' * (8 * MEBIBYTE)
    yield Case("CSV row of 67 million cells", IMPORT_PATH, io.BytesIO(long_row), 422)
    bomb = payloads.build_workbook_bomb()
    yield Case("XLSX of 2 GB", IMPORT_PATH, io.BytesIO(bomb), 422)
    understated_bomb = io.BytesIO(payloads.understate_size(bomb))
    yield Case("XLSX of 2 GB that declares 1 KB", IMPORT_PATH, understated_bomb, 422)
    element_bomb = io.BytesIO(payloads.build_element_bomb())
    yield Case("XLSX of 26 million nested elements", IMPORT_PATH, element_bomb, 422)


async def run_limits(deployment: Deployment, client: RetryingClient, staff_token: str) -> None:
    psutil.Process(deployment.api.pid).rlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
    failures = []
    for case in build_cases():
        headers = {"Authorization": f"Bearer {staff_token}"}
        if case.path != IMAGE_PATH:
            headers["Content-Type"] = "application/json"
        start_time = time.monotonic()
        async with client.session.post(
            deployment.api_url + case.path,
            data=case.body,
            headers=headers,
            timeout=aiohttp.ClientTimeout(total=120),
        ) as response:
            content = await response.json()
        duration = time.monotonic() - start_time
        message = (content.get("errors") or [content])[0].get("message", "")
        peak = f"API peak {read_peak_mebibytes(deployment.api.pid)} MiB"
        print(f"{case.name}: {response.status} in {duration:.2f} s, {peak}. {message[:100]}")
        if response.status != case.expected_status or duration > MAX_REFUSAL_SECONDS:
            failures.append(case.name)
    await client.send("GET", "/admin/growers", token=staff_token)
    if failures:
        raise FaultError(f"Not refused as expected in {MAX_REFUSAL_SECONDS} s: {failures}.")
    if read_peak_mebibytes(deployment.api.pid) > MAX_PEAK_MEBIBYTES:
        raise FaultError(f"The API process exceeded {MAX_PEAK_MEBIBYTES} MiB.")


def read_peak_mebibytes(pid: int) -> int:
    status = Path(f"/proc/{pid}/status").read_text()
    return int(re.findall(r"VmHWM:\s+(\d+) kB", status)[0]) // 1024


def _build_form(content: bytes) -> aiohttp.FormData:
    form = aiohttp.FormData()
    form.add_field("file", io.BytesIO(content), filename="image.png")
    return form

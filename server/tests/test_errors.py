from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from karatline.body_limit import MAX_UPLOAD_BYTES_BY_PATH, MEGABYTE
from tests.support.users import SignedInUser

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_error_shape(client: AsyncClient) -> None:
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_each_field_in_camel_case(buyer: SignedInUser) -> None:
    response = await buyer.client.patch("/me", json={"businessName": "", "taxId": "x" * 33})

    assert response.json()["code"] == "validation_failed"
    assert response.json()["fields"] == {
        "businessName": "Required",
        "taxId": "Use at most 32 characters",
    }


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b"[" * 100_000,
        b'{"contactName": "\\ud800"}',
        b'{"contactName": "\\u0000"}',
        b'{"contactName": NaN}',
        b'{"notificationsEnabled": ' + b"9" * 5000 + b"}",
    ],
    ids=lambda body: repr(body[:30]),
)
async def test_malformed_json_is_refused(buyer: SignedInUser, body: bytes) -> None:
    response = await buyer.client.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert {"code", "message"} <= set(response.json())


async def test_json_over_1_mb_is_refused_naming_the_limit(client: AsyncClient) -> None:
    response = await client.post("/auth/login", json={"password": "x" * MEGABYTE})

    assert response.status_code == 413
    assert response.json() == {"code": "payload_too_large", "message": "The request exceeds 1 MB"}


async def test_body_of_undeclared_length_is_read_only_up_to_the_limit(client: AsyncClient) -> None:
    sent_chunk_count = 0

    async def generate_chunks() -> AsyncIterator[bytes]:
        nonlocal sent_chunk_count
        for _ in range(100):
            sent_chunk_count += 1
            yield b" " * MEGABYTE

    response = await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, sent_chunk_count) == (413, 2)


async def test_anonymous_upload_is_refused_unread(client: AsyncClient) -> None:
    is_read = False

    async def generate_body() -> AsyncIterator[bytes]:
        nonlocal is_read
        is_read = True
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post("/media", content=generate_body(), headers=headers)

    assert (response.status_code, is_read) == (401, False)


async def test_upload_over_its_limit_is_refused(admin: SignedInUser) -> None:
    headers = {"Content-Length": str(MAX_UPLOAD_BYTES_BY_PATH["/media"] + 1)}

    response = await admin.client.post("/media", files={"files": b"x"}, headers=headers)

    assert (response.status_code, response.json()["message"]) == (413, "The request exceeds 160 MB")

from typing import Any

from httpx import AsyncClient

DESIGN_BODY = {
    "designNo": "R-101",
    "name": "Classic Court Band",
    "category": "ring",
    "purity": "22K",
    "grossWeight": 4.2,
    "netWeight": 4,
    "makingCharge": 500,
    "makingType": "perGram",
}


async def list_design_numbers(client: AsyncClient, **parameters: Any) -> list[str]:
    """Return the design numbers of every page, in order."""
    design_numbers: list[str] = []
    while True:
        response = await client.get("/designs", params=parameters)
        page = response.raise_for_status().json()
        design_numbers += [design["designNo"] for design in page["items"]]
        if page["nextCursor"] is None:
            return design_numbers
        parameters["cursor"] = page["nextCursor"]

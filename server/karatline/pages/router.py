"""The two public web pages. Their links are relative, so they also work under a path prefix."""

from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates

from karatline.auth.passwords import MIN_PASSWORD_LENGTH
from karatline.database import SessionDep
from karatline.rates.service import get_supplier

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

templates = Jinja2Templates(Path(__file__).parent / "templates")

router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))


@router.get("/reset-password")
async def show_reset_page(request: Request) -> HTMLResponse:
    context = {"min_password_length": MIN_PASSWORD_LENGTH}
    return templates.TemplateResponse(request, "reset_password.html", context, headers=PAGE_HEADERS)


@router.get("/privacy")
async def show_privacy_page(request: Request, session: SessionDep) -> HTMLResponse:
    context = {"supplier": await get_supplier(session)}
    return templates.TemplateResponse(request, "privacy.html", context, headers=PAGE_HEADERS)

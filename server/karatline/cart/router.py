from fastapi import APIRouter

from karatline.auth.dependencies import CurrentBuyer
from karatline.cart import editing, service
from karatline.cart.schemas import BuyerDetails, Cart, CartEditBatch, EditedCart
from karatline.database import SessionDep

router = APIRouter(tags=["cart"])


@router.get("/cart")
async def get_cart(session: SessionDep, buyer: CurrentBuyer) -> Cart:
    return await service.get_cart(session, buyer.id, BuyerDetails.model_validate(buyer._asdict()))


@router.patch("/cart")
async def edit_cart(session: SessionDep, buyer: CurrentBuyer, body: CartEditBatch) -> EditedCart:
    return await editing.edit_cart(session, buyer.id, body)

from fastapi import APIRouter

from karatline.auth.dependencies import CurrentBuyer
from karatline.database import SessionDep
from karatline.wishlist import service
from karatline.wishlist.schemas import EditedWishlist, Wishlist, WishlistEditBatch

router = APIRouter(tags=["wishlist"])


@router.get("/wishlist")
async def get_wishlist(session: SessionDep, buyer: CurrentBuyer) -> Wishlist:
    return await service.get_wishlist(session, buyer.id)


@router.patch("/wishlist")
async def edit_wishlist(
    session: SessionDep, buyer: CurrentBuyer, body: WishlistEditBatch
) -> EditedWishlist:
    return await service.edit_wishlist(session, buyer.id, body)

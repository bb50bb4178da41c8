"""The offline edit protocol that the cart and the wishlist share."""

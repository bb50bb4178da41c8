import { useSelector } from 'react-redux';
import { useThumbnailPreload } from '../../features/catalogue/useThumbnailPreload';
import { selectWishlistDesigns } from '../../features/wishlist/wishlistSlice';

/** Keeps the wishlist's thumbnails on the phone, even if its tab is never opened online. */
const WishlistPreloader = () => {
  useThumbnailPreload(useSelector(selectWishlistDesigns));
  return null;
};

export default WishlistPreloader;

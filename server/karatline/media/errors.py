from karatline.errors import ApiError


class ImageInvalidError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "image_invalid", "The file is not a JPEG, PNG, WebP or HEIC image")


class ImageResolutionError(ApiError):
    def __init__(self, max_pixel_count: int, max_side_length: int) -> None:
        megapixel_count = max_pixel_count // 1_000_000
        message = (
            f"The image exceeds {megapixel_count} megapixels or {max_side_length} pixels a side"
        )
        super().__init__(422, "image_too_large", message)

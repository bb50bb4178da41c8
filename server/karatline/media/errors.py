from karatline.errors import ApiError


class ImageInvalidError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "image_invalid", "The file is not a JPEG, PNG, WebP or HEIC image")


class ImageResolutionError(ApiError):
    def __init__(self, max_pixel_count: int) -> None:
        message = f"The image exceeds {max_pixel_count // 1_000_000} megapixels"
        super().__init__(422, "image_too_large", message)

from letterlock.errors import ConflictError, ServiceError


class ReceiptInvalidError(ServiceError):
    status = 422
    code = "receipt_invalid"
    message = "receipt is not a valid proof of payment."


class ReceiptUsedError(ConflictError):
    code = "receipt_used"
    message = "receipt has already been redeemed."


class ReceiptProductMismatchError(ServiceError):
    status = 422
    code = "receipt_product_mismatch"
    message = "receipt pays for a product other than productId."

from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request
from werkzeug.wsgi import FileWrapper

from letterlock.accounts.authentication import get_caller
from letterlock.media import service
from letterlock.media.schemas import UploadMediaRequest, UploadMediaResponse
from letterlock.rate_limits import limit_by_account
from letterlock.units import KIB

MULTIPART_OVERHEAD_BYTES = 16 * KIB
DOWNLOAD_CHUNK_BYTES = 256 * KIB
CONTENT_TYPE = "application/octet-stream"

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    # Werkzeug spools the file part, which is ciphertext, to a temporary file and not into memory.
    request.max_content_length = service.MAX_OBJECT_BYTES + MULTIPART_OVERHEAD_BYTES
    request.max_form_parts = 10


@blueprint.post("/media")
@limit_by_account(lambda settings: settings.rate_limit_upload)
@blueprint.input(UploadMediaRequest, location="form_and_files", arg_name="form")
@blueprint.output(UploadMediaResponse)
def upload_media(form: UploadMediaRequest) -> UploadMediaResponse:
    """Upload an encrypted file. It is deleted after 24 hours unless mail or a vault item references it."""
    media = service.upload_media(get_caller().account_id, form.storage_key, form.purpose, form.file.stream)
    return UploadMediaResponse.model_validate(media)


@blueprint.get("/media/<uuid:storage_key>")
@blueprint.output(FileSchema(), content_type=CONTENT_TYPE)
def download_media(storage_key: UUID) -> Response:
    """Download an encrypted file. Chat media answers 410 from 24 hours after its upload."""
    stream, size_bytes = service.open_media(get_caller().account_id, storage_key)
    response = Response(FileWrapper(stream, DOWNLOAD_CHUNK_BYTES), content_type=CONTENT_TYPE)
    response.content_length = size_bytes
    return response

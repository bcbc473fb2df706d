from datetime import timedelta

from letterlock.feature import Feature, SyncEntity
from letterlock.mail import routes, tasks
from letterlock.mail.changes import DRAFT_ENTITY_TYPE, MAIL_ENTITY_TYPE, load_draft_entities, load_mail_entities
from letterlock.mail.schemas import DraftEntity, MailEntity

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(
        SyncEntity(MAIL_ENTITY_TYPE, MailEntity, load_mail_entities),
        SyncEntity(DRAFT_ENTITY_TYPE, DraftEntity, load_draft_entities),
    ),
    periodic_tasks={tasks.purge_trash_and_spam: timedelta(hours=1)},
)

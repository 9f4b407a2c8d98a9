import uuid
from typing import Any

from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import register_job_handler
from okolo.push.devices import count_devices
from okolo.push.gateways import create_gateway
from okolo.push.models import PushNotice
from okolo.records import get_record


@register_job_handler(JobKind.PUSH_DELIVERY)
def deliver_notice(job: Job) -> dict[str, Any]:
    notice = get_record(PushNotice, uuid.UUID(job.parameters["notice_id"]))
    create_gateway().deliver_notice(notice)
    return {"deviceCount": count_devices()}

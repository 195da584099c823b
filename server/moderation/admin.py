"""Admin Reports: the moderators' queue. It is the only way for staff to reach a clip."""

from collections.abc import Callable
from typing import Any, NamedTuple, cast
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest
from django.shortcuts import redirect
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST

from accounts.models import User
from moderation.models import Report, ReportStatus
from moderation.selectors import count_reports_by_status, get_report_queue
from moderation.services import reviews

admin.site.site_header = admin.site.site_title = "Liftreel"
admin.site.index_title = "Moderation"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False


class Decision(NamedTuple):
    apply: Callable[[Report, User], None]
    success_message: str


DECISIONS = {
    "dismiss": Decision(reviews.dismiss_report, "Report dismissed."),
    "remove_clip": Decision(reviews.remove_reported_clip, "Clip removed."),
    "remove_account": Decision(reviews.remove_reported_account, "Account removed."),
}


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    actions = None
    list_filter = ["status"]
    list_per_page = 20
    search_fields = ["target_user__email", "target_user__display_name", "reporter__email", "text"]

    def has_module_permission(self, request: HttpRequest) -> bool:
        return request.user.is_staff

    def has_view_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return request.user.is_staff

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        return get_report_queue()

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.apply_decision))
        decision_url = path("<uuid:report_id>/decision/", view, name="moderation_report_decision")
        return [decision_url, *super().get_urls()]

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        status = request.GET.get("status")
        if status not in ReportStatus.values:
            return redirect(f"{request.path}?status={ReportStatus.OPEN}")
        context = {"title": "Reports", "status": status, "counts": count_reports_by_status()}
        return super().changelist_view(request, context)

    def apply_decision(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        decision = DECISIONS.get(request.POST.get("decision", ""))
        if decision is None:
            return HttpResponseBadRequest(f"decision must be one of {', '.join(DECISIONS)}")
        if report := get_report_queue().filter(id=report_id, status=ReportStatus.OPEN).first():
            decision.apply(report, cast(User, request.user))
            messages.success(request, decision.success_message)
        else:
            messages.warning(request, "That report is no longer open. Nothing was changed.")
        return redirect("admin:moderation_report_changelist")

package httpapi

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/calendar"
	"galbe.fr/server/internal/schedule"
)

const minutesPerHour = 60

func (s *Server) GetCalendar(ctx context.Context, _ api.GetCalendarRequestObject) (api.GetCalendarResponseObject, error) {
	overview, err := s.Calendars.GetOverview(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCalendar200JSONResponse{CalendarJSONResponse: encodeCalendar(overview)}, nil
}

func (s *Server) SaveTemplate(ctx context.Context, request api.SaveTemplateRequestObject) (api.SaveTemplateResponseObject, error) {
	overview, err := s.Calendars.SaveTemplate(ctx, auth.GetCaller(ctx), convertSlice(request.Body.Ranges, decodeRange))
	if err != nil {
		return nil, err
	}
	return api.SaveTemplate200JSONResponse{CalendarJSONResponse: encodeCalendar(overview)}, nil
}

func (s *Server) AddDayOff(ctx context.Context, request api.AddDayOffRequestObject) (api.AddDayOffResponseObject, error) {
	overview, err := s.Calendars.AddDayOff(ctx, auth.GetCaller(ctx), request.Date.Time)
	if err != nil {
		return nil, err
	}
	return api.AddDayOff200JSONResponse{CalendarJSONResponse: encodeCalendar(overview)}, nil
}

func (s *Server) RemoveDayOff(ctx context.Context, request api.RemoveDayOffRequestObject) (api.RemoveDayOffResponseObject, error) {
	overview, err := s.Calendars.RemoveDayOff(ctx, auth.GetCaller(ctx), request.Date.Time)
	if err != nil {
		return nil, err
	}
	return api.RemoveDayOff200JSONResponse{CalendarJSONResponse: encodeCalendar(overview)}, nil
}

func (s *Server) ListShopSlots(ctx context.Context, _ api.ListShopSlotsRequestObject) (api.ListShopSlotsResponseObject, error) {
	days, err := s.Calendars.ListDays(ctx, auth.GetCaller(ctx))
	return api.ListShopSlots200JSONResponse{Days: convertSlice(days, encodeShopSlotDay)}, err
}

func (s *Server) SetSlotBlock(ctx context.Context, request api.SetSlotBlockRequestObject) (api.SetSlotBlockResponseObject, error) {
	days, err := s.Calendars.SetSlotBlock(ctx, auth.GetCaller(ctx), request.SlotStart, request.Body.BlockedCount)
	return api.SetSlotBlock200JSONResponse{Days: convertSlice(days, encodeShopSlotDay)}, err
}

func decodeRange(opening api.TemplateRange) schedule.Range {
	return schedule.Range{
		Weekday:     schedule.ParseISOWeekday(opening.Weekday),
		StartMinute: decodeTimeOfDay(opening.Start),
		EndMinute:   decodeTimeOfDay(opening.End),
		SlotLength:  time.Duration(opening.LengthMin) * time.Minute,
		Capacity:    opening.Capacity,
	}
}

// decodeTimeOfDay takes a value that matches the contract's pattern, HH:MM.
func decodeTimeOfDay(text api.TimeOfDay) int {
	return lo.Must(strconv.Atoi(text[:2]))*minutesPerHour + lo.Must(strconv.Atoi(text[3:]))
}

func encodeTimeOfDay(minute int) api.TimeOfDay {
	return fmt.Sprintf("%02d:%02d", minute/minutesPerHour, minute%minutesPerHour)
}

func encodeRange(opening schedule.Range) api.TemplateRange {
	return api.TemplateRange{
		Weekday:   opening.GetISOWeekday(),
		Start:     encodeTimeOfDay(opening.StartMinute),
		End:       encodeTimeOfDay(opening.EndMinute),
		LengthMin: int(opening.SlotLength.Minutes()),
		Capacity:  opening.Capacity,
	}
}

func encodeCalendar(overview calendar.Overview) api.CalendarJSONResponse {
	return api.CalendarJSONResponse{
		Ranges:    convertSlice(overview.Ranges, encodeRange),
		DaysOff:   convertSlice(overview.DaysOff, func(date time.Time) types.Date { return types.Date{Time: date} }),
		Conflicts: convertSlice(overview.Conflicts, encodeShopCaseSummary),
	}
}

func encodeShopSlotDay(day schedule.Day) api.ShopSlotDay {
	return api.ShopSlotDay{
		Date:     types.Date{Time: day.Date},
		IsDayOff: day.IsDayOff,
		Slots: convertSlice(day.Slots, func(slot schedule.Slot) api.ShopSlot {
			return api.ShopSlot{Start: slot.Start, End: slot.End, Capacity: slot.Capacity, BookedCount: slot.BookedCount, BlockedCount: slot.BlockedCount}
		}),
	}
}

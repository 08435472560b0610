package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/schedule"
)

// ListDays returns the booking window of caller's shop, with the use of each slot.
func (s *Service) ListDays(ctx context.Context, caller auth.Caller) ([]schedule.Day, error) {
	if err := caller.RequireShop(); err != nil {
		return nil, err
	}
	return loadDays(ctx, s.db.Queries, caller.RepairerID, s.clock.Now())
}

// SetSlotBlock keeps blockedCount of a slot's capacity from drivers. Lowering a block always
// succeeds. Errors: SlotUnavailable, SlotTaken.
func (s *Service) SetSlotBlock(ctx context.Context, caller auth.Caller, slotStart time.Time, blockedCount int) ([]schedule.Day, error) {
	now := s.clock.Now()
	return database.RunShopTransaction(ctx, s.db, caller, func(tx database.Tx) ([]schedule.Day, error) {
		days, err := loadDays(ctx, tx.Queries, caller.RepairerID, now)
		if err != nil {
			return nil, err
		}
		slot, err := schedule.FindSlot(days, slotStart)
		if err != nil {
			return nil, err
		}
		if maximum := slot.BlockedCount + slot.RemainingCapacity; blockedCount > maximum {
			return nil, problem.Errorf(problem.SlotTaken, "blockedCount %d exceeds maximum %d", blockedCount, maximum)
		}
		block := dbgen.SlotBlock{RepairerID: caller.RepairerID, SlotStart: slot.Start, SlotEnd: slot.End, BlockedCount: blockedCount}
		if err := replaceBlock(ctx, tx, block); err != nil {
			return nil, err
		}
		return loadDays(ctx, tx.Queries, caller.RepairerID, now)
	})
}

// replaceBlock changes one slot only. A block from an earlier template can extend into the
// neighbouring slots, which keep their parts of it.
func replaceBlock(ctx context.Context, tx database.Tx, block dbgen.SlotBlock) error {
	replacedBlocks, err := tx.DeleteOverlappingSlotBlocks(ctx, dbgen.DeleteOverlappingSlotBlocksParams{
		RepairerID: block.RepairerID, IntervalStart: block.SlotStart, IntervalEnd: block.SlotEnd,
	})
	if err != nil {
		return database.WrapError(err, "delete slot blocks")
	}
	parts := []dbgen.SlotBlock{block}
	for _, replaced := range replacedBlocks {
		before, after := replaced, replaced
		before.SlotEnd, after.SlotStart = block.SlotStart, block.SlotEnd
		parts = append(parts, before, after)
	}
	for _, part := range parts {
		if part.BlockedCount == 0 || !part.SlotStart.Before(part.SlotEnd) {
			continue
		}
		if err := tx.InsertSlotBlock(ctx, dbgen.InsertSlotBlockParams(part)); err != nil {
			return database.WrapError(err, "insert slot block")
		}
	}
	return nil
}

func loadDays(ctx context.Context, queries *dbgen.Queries, repairerID uuid.UUID, now time.Time) ([]schedule.Day, error) {
	calendar, err := schedule.LoadCalendar(ctx, queries, repairerID, uuid.Nil, now)
	if err != nil {
		return nil, err
	}
	return calendar.GenerateShopDays(now), nil
}

package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies a uuid.UUID as its 16 bytes. By default pgx prefers that type's database/sql
// methods, which go through its text form.
type uuidCodec struct{ pgtype.UUIDCodec }

func registerUUIDCodec(_ context.Context, conn *pgx.Conn) error {
	element := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	array := &pgtype.Type{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: element}}
	conn.TypeMap().RegisterTypes([]*pgtype.Type{element, array})
	return nil
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

// binaryUUIDPlan receives only the types for which uuidCodec selected it.
type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if pointer, isPointer := value.(*uuid.UUID); isPointer {
		if pointer == nil {
			return nil, nil
		}
		value = *pointer
	}
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan leaves the target unchanged for NULL, as uuid.UUID's own Scan does.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}

import type { Schemas } from '../../../src/core/api/types';
import { addDays, getCurrentDate } from '../../../src/core/format/calendar-date';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';

const DAY_COUNT = 21;
const SLOT_HOURS_UTC = [8, 9];

export const MONDAY_MORNING: Schemas['TemplateRange'] = {
  weekday: 1,
  start: '09:00',
  end: '11:00',
  lengthMin: 60,
  capacity: 2,
};

const createTemplateTable: TableFactory<Schemas['TemplateRange'][]> = () =>
  new Map([['ranges', [MONDAY_MORNING]]]);
const createDayOffTable: TableFactory<string> = () => new Map();
const createBlockTable: TableFactory<number> = () => new Map();

function getCalendar(database: Database): Schemas['Calendar'] {
  return {
    ranges: database.getTable(createTemplateTable).get('ranges') ?? [],
    daysOff: [...database.getTable(createDayOffTable).values()].sort(),
    conflicts: [],
  };
}

/** Every day has the same two slots whatever the template, and the first has one booking. */
function listSlots(database: Database): Schemas['ShopSlotCalendar'] {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(getCurrentDate(), index));
  const days = dates.map((date) => ({
    date,
    isDayOff: database.getTable(createDayOffTable).has(date),
    slots: SLOT_HOURS_UTC.map((hour, index) => {
      const [start = '', end = ''] = [hour, hour + 1].map(
        (value) => `${date}T${String(value).padStart(2, '0')}:00:00Z`,
      );
      const blockedCount = database.getTable(createBlockTable).get(start) ?? 0;
      return { start, end, capacity: 2, bookedCount: index === 0 ? 1 : 0, blockedCount };
    }),
  }));
  return { days };
}

export const handlers: Handlers = {
  'GET /shop/calendar': (_call, database) => getCalendar(database),

  'PUT /shop/calendar/template': ({ body }, database) => {
    database.getTable(createTemplateTable).set('ranges', body.ranges);
    return getCalendar(database);
  },

  'PUT /shop/calendar/days-off/{date}': ({ params }, database) => {
    database.getTable(createDayOffTable).set(params.date, params.date);
    return getCalendar(database);
  },

  'DELETE /shop/calendar/days-off/{date}': ({ params }, database) => {
    database.getTable(createDayOffTable).delete(params.date);
    return getCalendar(database);
  },

  'GET /shop/calendar/slots': (_call, database) => listSlots(database),

  'PUT /shop/calendar/slots/{slotStart}/block': ({ params, body }, database) => {
    database.getTable(createBlockTable).set(params.slotStart, body.blockedCount);
    return listSlots(database);
  },
};

import type { Schemas } from '../../../src/core/api/types';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError } from '../problem';

type User = Schemas['User'];

/** The password of every account. */
export const PASSWORD = 'correct horse battery';
export const RESET_CODE = '482913';

export const DRIVER: User = {
  id: '0d000000-0000-4000-8000-000000000001',
  role: 'driver',
  email: 'camille@example.com',
  name: 'Camille Martin',
  phone: '+33612345678',
  language: 'en',
  createdAt: '2027-01-04T09:00:00Z',
  allowsTraining: false,
};

export const OTHER_DRIVER: User = {
  ...DRIVER,
  id: '0d000000-0000-4000-8000-000000000002',
  email: 'karim@example.com',
  name: 'Karim Benali',
};

export const REPAIRER_USER: User = {
  ...DRIVER,
  id: '0d000000-0000-4000-8000-000000000003',
  role: 'repairer',
  email: 'atelier@example.com',
  name: 'Louise Perrin',
};

export const CURATOR_USER: User = {
  ...DRIVER,
  id: '0d000000-0000-4000-8000-000000000004',
  role: 'curator',
  email: 'curator@example.com',
  name: 'Hélène Garnier',
};

/** Users by email. */
const createUserTable: TableFactory<User> = () =>
  new Map(
    [DRIVER, OTHER_DRIVER, REPAIRER_USER, CURATOR_USER].map((user) => [user.email, { ...user }]),
  );

export function createSession(user: User): Schemas['Session'] {
  return { token: `token-${user.id}`, user };
}

export function getSignedInUser(headers: Headers, database: Database): User {
  const user = [...database.getTable(createUserTable).values()].find(
    (candidate) => headers.get('Authorization') === `Bearer ${createSession(candidate).token}`,
  );
  if (!user) {
    throw new ProblemError({ status: 401, code: 'unauthenticated' });
  }
  return user;
}

function checkPassword(field: string, password: string): undefined {
  if (password !== PASSWORD) {
    const fields = [{ field, code: 'invalid' as const }];
    throw new ProblemError({ status: 422, code: 'validation_failed', fields });
  }
}

export const handlers: Handlers = {
  'POST /auth/sign-up': ({ body: { email, name, phone, role, language } }, database) => {
    const users = database.getTable(createUserTable);
    if (users.has(email)) {
      throw new ProblemError({ status: 409, code: 'email_in_use' });
    }
    const id = crypto.randomUUID();
    const user = {
      ...DRIVER,
      id,
      email,
      name,
      phone,
      role: role ?? 'driver',
      language: language ?? 'fr',
    };
    users.set(email, user);
    return createSession(user);
  },

  'POST /auth/sign-in': ({ body }, database) => {
    const user = database.getTable(createUserTable).get(body.email);
    if (!user || body.password !== PASSWORD) {
      throw new ProblemError({ status: 401, code: 'invalid_credentials' });
    }
    return createSession(user);
  },

  'POST /auth/sign-out': () => undefined,
  'POST /auth/password-reset': () => undefined,

  'POST /auth/password-reset/confirm': ({ body }, database) => {
    const user = database.getTable(createUserTable).get(body.email);
    if (!user || body.code !== RESET_CODE) {
      throw new ProblemError({ status: 422, code: 'reset_code_invalid' });
    }
    return createSession(user);
  },

  'GET /me': ({ headers }, database) => getSignedInUser(headers, database),
  'PATCH /me': ({ headers, body }, database) =>
    Object.assign(getSignedInUser(headers, database), body),
  'PUT /me/password': ({ body }) => checkPassword('currentPassword', body.currentPassword),
  'POST /me/deletion': ({ body }) => checkPassword('password', body.password),
  'POST /requests/attach': () => undefined,
  'DELETE /device/requests': () => undefined,
};

export type DemoLogin = {
  displayName: string;
  email: string;
  password: string;
  role: 'collector' | 'seller';
};

const DEMO_PASSWORD = 'exergo-demo';

export const LUCIA_LOGIN: DemoLogin = {
  displayName: 'Lucía',
  email: 'lucia@example.com',
  password: DEMO_PASSWORD,
  role: 'collector',
};

export const ANDRES_LOGIN: DemoLogin = {
  displayName: 'Andrés',
  email: 'andres@example.com',
  password: DEMO_PASSWORD,
  role: 'collector',
};

export const SELLER_LOGIN: DemoLogin = {
  displayName: 'Numismática Alba',
  email: 'seller@example.com',
  password: DEMO_PASSWORD,
  role: 'seller',
};

export const DEMO_LOGINS = [LUCIA_LOGIN, ANDRES_LOGIN, SELLER_LOGIN];

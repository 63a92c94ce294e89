import type { FirebaseClients } from '@/src/config/firebase';
import type { DeviceServices } from './device/deviceServices';
import { createAdmissionService } from './admissionService';
import { createAuthService } from './authService';
import { createCallableService } from './callableService';
import { createCampusService } from './campusService';
import { createConnectionService } from './connectionService';
import { createHistoryService } from './historyService';
import { createPaymentService } from './paymentService';
import { createRevenueService } from './revenueService';
import { createUserService } from './userService';
import { createUserStorageService } from './userStorageService';
import { createVoucherService } from './voucherService';
import { createWalletService } from './walletService';
import { createWithdrawalService } from './withdrawalService';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  { auth, firestore, functions }: FirebaseClients,
  device: DeviceServices,
) {
  return {
    ...device,
    auth: createAuthService(auth),
    callables: createCallableService(functions),
    userStorage: createUserStorageService(device.storage),
    admissions: createAdmissionService(firestore),
    campus: createCampusService(firestore),
    connection: createConnectionService(firestore),
    history: createHistoryService(firestore),
    payments: createPaymentService(firestore),
    revenue: createRevenueService(firestore),
    users: createUserService(firestore),
    vouchers: createVoucherService(firestore),
    wallets: createWalletService(firestore),
    withdrawals: createWithdrawalService(firestore),
  };
}

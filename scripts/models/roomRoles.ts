import type { RoomType } from '@/types/entities';

interface RoleDefinition {
  readonly type: RoomType;
  /** Without them the room shows the name of its type. */
  readonly names?: { readonly nameEn: string; readonly nameAr: string };
}

function createRole(type: RoomType, nameEn?: string, nameAr?: string): RoleDefinition {
  return nameEn && nameAr ? { type, names: { nameEn, nameAr } } : { type };
}

export const ROOM_ROLES = {
  majlis: createRole('majlis'),
  womenMajlis: createRole('majlis', 'Women’s majlis', 'مجلس النساء'),
  living: createRole('living'),
  sittingRoom: createRole('living', 'Sitting room', 'صالة علوية'),
  dining: createRole('other', 'Dining', 'غرفة الطعام'),
  study: createRole('other', 'Study', 'مكتب'),
  housekeeperRoom: createRole('other', 'Staff room', 'غرفة العاملة'),
  kitchen: createRole('kitchen'),
  bedroom: createRole('bedroom'),
  mainBedroom: createRole('bedroom', 'Main bedroom', 'نوم رئيسية'),
  childrenBedroom: createRole('bedroom', 'Children’s room', 'نوم الأطفال'),
  guestBedroom: createRole('bedroom', 'Guest room', 'نوم الضيوف'),
  bath: createRole('bath'),
  guestBath: createRole('bath', 'Guest bath', 'حمام الضيوف'),
  ensuite: createRole('bath', 'En suite', 'حمام خاص'),
  foyer: createRole('corridor', 'Entry', 'المدخل'),
  familyFoyer: createRole('corridor', 'Family entry', 'مدخل العائلة'),
  hall: createRole('corridor', 'Hall', 'موزّع'),
  corridor: createRole('corridor'),
  dressingRoom: createRole('storage', 'Closet', 'ملابس'),
  laundry: createRole('storage', 'Laundry', 'غسيل'),
  pantry: createRole('storage', 'Pantry', 'مخزن'),
};

export type RoomRole = keyof typeof ROOM_ROLES;

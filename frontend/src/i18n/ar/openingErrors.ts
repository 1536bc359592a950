import type { OpeningErrorCode } from '@/domain/design/openings/errorCodes';

export const openingErrors: Record<OpeningErrorCode, string> = {
  objectLimitReached: 'الحد الأقصى لهذا النوع في التصميم هو {{maxCount}}. احذف واحدًا لتضيف غيره.',
  openingDoesNotFit: 'المكان لا يتسع. يلزم {{widthM, fixed}} م من الجدار الخالي، و0.1 م من كل طرف.',
  tooManyEntrances: 'للبيت مدخلان رئيسيان على الأكثر، للضيوف وللعائلة. استخدم بابًا لأي مدخل آخر.',
  sillOutOfRange: 'يجب أن يكون ارتفاع جلسة النافذة بين 0 و{{maxHeightM, fixed}} م.',
  balconyNeedsUpperFloor: 'الشرفات تحتاج إلى دور علوي',
  outdoorNeedsExteriorWall: 'يوضع التراس أو الشرفة على جدار خارجي.',
  outdoorTooSmall: 'يجب ألا يقل عرض التراس أو الشرفة ولا عمقهما عن {{sizeM, fixed}} م.',
  placementOverlapsWall: 'يوجد جدار في هذا المكان. اختر مكانًا خاليًا داخل غرفة.',
  placementOverlapsItem: 'توجد قطعة أخرى في هذا المكان. اختر مكانًا خاليًا.',
  placementOverlapsStair: 'يوجد درج في هذا المكان. اختر مكانًا خاليًا.',
  placementCannotRotate: 'المكان لا يتسع للتدوير. انقل القطعة إلى مكان أوسع أولًا.',
  placementHasNoSpace: 'لم يبقَ في الغرفة مكان لهذه القطعة. اسحبها إلى غرفة أخرى أو اختر بديلًا أصغر.',
  furnitureDoesNotFit:
    'المكان لا يتسع لهذه القطعة. تلزمها مساحة خالية بعرض {{widthM, fixed}} م وعمق {{depthM, fixed}} م.',
  replacementDoesNotFit: 'المكان نفسه لا يتسع لهذا البديل. اختر بديلًا أصغر أو أفسح له مكانًا أولًا.',
  colorNotOffered: 'هذه القطعة غير متوفرة بهذا اللون. اختر أحد الألوان المعروضة.',
  stairNeedsUpperFloor: 'الدرج يحتاج إلى دور فوقه. أضف دورًا أولًا.',
  stairBlockedAbove: 'يعترض الدرجَ جدار أو قطعة أثاث في الدور الذي فوقه. اختر مكانًا خاليًا في الدورين.',
  stairDoesNotFit: 'يحتاج هذا الدرج إلى مساحة خالية في الدورين بعرض {{widthM, fixed}} م وعمق {{depthM, fixed}} م.',
};

import type { PlotErrorCode } from '@/domain/design/plot/errorCodes';

export const plotErrors: Record<PlotErrorCode, string> = {
  tooFewCorners: 'يحتاج الشكل إلى 3 زوايا على الأقل. أضف زاوية أولًا.',
  tooManyCorners: 'أقصى عدد للزوايا {{maxCount}}. تراجع، أو اضغط زاوية واحذفها.',
  cornerRepeated: 'زاويتان في الموضع نفسه. حرّك الزاوية الحمراء أو احذفها.',
  cornerSpike: 'ينطبق الضلعان عند الزاوية الحمراء. حرّكها أو احذفها.',
  sidesCross: 'الضلعان الأحمران متقاطعان. اسحب زاوية حتى يتباعدا.',
  plotTooSmall: 'يجب ألا تقل مساحة الأرض عن 100 م². كبّرها.',
  plotTooFar: 'هذه الأرض خارج حدود لوحة الرسم. ابدأ من جديد وارسمها مرة أخرى.',
  plotTooLarge: 'يجب ألا تزيد مساحة الأرض على 5,000 م². صغّرها.',
  lengthOutOfRange: 'اكتب طولًا بين {{minM, amount}} و{{maxM, amount}} م.',
  angleOutOfRange: 'اكتب زاوية بين 0 و360 درجة.',
  deedSideTooLong: 'الضلع {{from}}–{{to}} طويل جدًا، فلا تلتقي بقية الأضلاع. أقصى طول له {{maxM, fixed}} م.',
  deedSideMismatch:
    'الضلع {{from}}–{{to}} لا يتوافق مع الأطوال المجاورة. يجب أن يكون بين {{minM, fixed}} و{{maxM, fixed}} م.',
  deedDiagonalMismatch:
    'القطر {{from}}–{{to}} لا يتوافق مع الحد من الزاوية {{sidesFrom}} إلى {{sidesTo}}. راجع الأطوال الحمراء: يجب أن يكون القطر بين {{minM, fixed}} و{{maxM, fixed}} م.',
  footprintOutsidePlot: 'المبنى يتجاوز حدود الأرض. حرّكه إلى الداخل أو صغّره.',
  houseOutsidePlot: 'جزء من البيت خارج الأرض. حرّكه أو دوّره، أو ارجع وراجع الأرض.',
  wallHeightBelowOpening: 'لن يتسع الجدار لأحد الأبواب أو النوافذ. يجب ألا يقل ارتفاعه عن {{minM, fixed}} م.',
  noWallsToCopy: 'لا يتسع هذا الدور لأي جدار من الدور الذي تحته.',
};

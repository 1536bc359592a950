export const compare = {
  title: 'المقارنة',
  subtitle: 'بيتان بمقياس رسم واحد',
  choose: 'اختر بيتًا',
  slots: { first: 'البيت الأول', second: 'البيت الثاني' },
  sourceModel: 'النموذج الأصلي',
  rooms: 'الغرف',
  moveInCost: 'التكلفة حتى السكن',
  total: 'الإجمالي',
  hint: 'اختر تصميمًا ثانيًا أو نموذجًا لترى الفروق.',
};

export const structure = {
  builtArea: 'المساحة المبنية: {{area}}',
  hint: 'اسحب زاوية أو جدارًا خارجيًا، أو اضغطه.',
  parts: { corner: 'زاوية', side: 'جدار خارجي' },
  wallLength: 'طول الجدار',
  wallHeight: 'ارتفاع الجدران',
  copyWalls: 'نسخ جدران الدور السابق',
  editPlot: 'تعديل الأرض',
  removeFloorTitle: 'حذف {{floorName}}؟',
  removeUpperFloorsTitle: 'حذف الدورين العلويين؟',
  removeMessage: 'ستُحذف الجدران والغرف والأثاث هناك، ومعها الدرج الصاعد. يمكنك التراجع عن ذلك.',
  remove: 'حذف',
};

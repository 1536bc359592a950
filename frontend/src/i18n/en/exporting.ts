export const exporting = {
  title: 'Export',
  formats: {
    pdf: { title: 'PDF document', description: 'Plans and prices for a contractor or bank' },
    csv: { title: 'CSV spreadsheet', description: 'Every quantity and price, for Excel' },
    txt: { title: 'Text summary', description: 'A few lines to send in a chat' },
    dxf: { title: 'DXF drawing', description: 'The plans, for an architect’s CAD program' },
  },
  failed: 'The file could not be exported. Check that your phone has free space.',
  design: 'Design',
  priceListDate: 'Price list date',
  currency: 'Currency',
  total: 'Total',
  incompleteTotal: 'Total (incomplete)',
  discontinued: 'Discontinued',
  allowances: 'Allowances',
  columns: { category: 'Category', item: 'Item', unit: 'Unit', note: 'Note', area: 'Area' },
  pdf: {
    title: 'House design and cost estimate',
    pageNumber: 'Page {{page}} of {{pageCount}}',
    continued: '{{title}} (continued)',
    sitePlan: 'Site plan',
    frontElevation: 'Front elevation',
    scale: 'Scale {{ratio}} on A4. Dimensions are in metres.',
    north: 'N',
    pricedQuantities: 'Priced quantities',
    moveInCost: 'Allowances and move-in cost',
    openItems: 'Open items',
    disclaimer:
      'An estimate from the housing provider’s price list. It is not a quotation, a structural design or a building permit, and it leaves out the land.',
    rulesTitle: 'Measurement rules',
    rules: {
      areas: {
        name: 'Areas',
        text: 'The built area sums every floor to the outer face of its walls, without terraces and balconies. Rooms are measured between wall faces.',
      },
      concrete: {
        name: 'Concrete',
        text: 'The area of each floor × {{slab}} m, plus the ground floor’s outer wall length × {{foundation}} m³ per metre.',
      },
      blocks: {
        name: 'Blocks',
        text: 'Wall length × {{wallHeight}} m high, less openings, × {{blocks}} blocks per m². Parapets are not measured.',
      },
      floors: {
        name: 'Floors and ceilings',
        text: 'Floor and outdoor finishes are the area × {{waste}} for waste. A ceiling is the room’s area.',
      },
      walls: {
        name: 'Walls and facades',
        text: 'Length × wall height, less openings. A door between two rooms is deducted on both sides.',
      },
      paint: { name: 'Paint', text: 'The area ÷ the paint’s coverage per litre × {{coats}} coats, with no waste.' },
      pieces: { name: 'Pieces', text: 'Stairs, doors, windows and furniture are counted.' },
      rounding: {
        name: 'Rounding',
        text: 'Only the total is rounded. Line costs are printed with two decimals, so their sum can differ slightly from it.',
      },
      moveIn: {
        name: 'Move-in cost',
        text: 'The total, plus the built area × each allowance rate, plus the surfaces with no finish yet at the standard package.',
      },
    },
  },
};

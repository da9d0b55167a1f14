/** Realistic `content` for each document kind, as a capable model writes it. */

const COST_LINES = [
  ['Salaries', 84000, 84000, 91500, 91500],
  ['Marketing', 12000, 15500, 14000, 22000],
  ['Rent and utilities', 9600, 9600, 9600, 9900],
  ['Software', 3150, 3150, 3400, 3400],
  ['Travel', 2400, 4100, 1800, 3600],
  ['Insurance and legal', 2750, 900, 900, 1400],
];

export const BUDGET = {
  sheets: [
    {
      name: 'Budget 2027',
      rows: [
        ['Category', 'Q1', 'Q2', 'Q3', 'Q4', 'Year', 'Share'],
        ...COST_LINES.map((line, index) => [
          ...line,
          `=SUM(B${index + 2}:E${index + 2})`,
          `=F${index + 2}/$F$8`,
        ]),
        ['Total', ...['B', 'C', 'D', 'E', 'F', 'G'].map((name) => `=SUM(${name}2:${name}7)`)],
      ],
      formats: ['', '$#,##0', '$#,##0', '$#,##0', '$#,##0', '$#,##0', '0.0%'],
    },
    {
      name: 'Hiring',
      rows: [
        ['Code', 'Role', 'Start', 'Monthly cost', 'Months', 'Cost in 2027', 'Reason'],
        ['007', 'Backend engineer', '2027-07-01', '$2,500', 6, '=D2*E2', 'Second on-call engineer'],
        [
          '012',
          'Support specialist',
          '2027-10-01',
          '$1,450',
          3,
          '=D3*E3',
          'Covers European mornings, where the first response now takes more than four hours',
        ],
        ['Total', null, null, null, null, '=SUM(F2:F3)', null],
      ],
    },
  ],
};

const REGION_ROWS = [
  ['Region', 'Revenue', 'Growth', 'Comment'],
  ['North America', '$1,240,000', '14%', 'Two enterprise renewals closed early'],
  ['Europe', '$860,000', '22%', 'The French launch doubled trial sign-ups'],
  ['Asia-Pacific', '$310,000', '6%', 'Held back by the late reseller agreement'],
  ['Total', '$2,410,000', '16%', ''],
];

export const REPORT = {
  title: 'Third-quarter business review',
  blocks: [
    { type: 'heading', text: 'Summary' },
    {
      type: 'paragraph',
      text: 'Revenue reached **$2.41 million**, 16% above the same quarter last year and 4% above plan. Europe grew fastest after the French launch. Costs rose more slowly than revenue, so the operating margin improved for the *third quarter in a row*.',
    },
    {
      type: 'bullets',
      items: [
        '**Customers:** 1,180 paying teams, up from 1,020',
        '**Retention:** 94% of annual contracts renewed',
        '  Most losses were teams of fewer than five people',
        '**Cash:** 22 months at the current rate of spending',
      ],
    },
    { type: 'heading', text: 'Results by region' },
    { type: 'table', rows: REGION_ROWS },
    { type: 'heading', text: 'Risks', level: 2 },
    {
      type: 'paragraph',
      text: 'The five largest customers account for 31% of revenue. Two of them renew in January, and both have asked for single sign-on, which is not yet released.',
    },
    { type: 'heading', text: 'Next steps' },
    {
      type: 'numbered',
      items: [
        'Release single sign-on by 15 November.',
        'Sign the reseller agreement for Japan and Australia.',
        'Hire a support specialist for European mornings.',
      ],
    },
  ],
};

export const DECK = {
  title: 'Third-quarter business review',
  subtitle: 'Board meeting, October 2027',
  slides: [
    {
      title: 'A quarter ahead of plan',
      bullets: [
        'Revenue reached **$2.41 million**, 4% above plan',
        'Europe grew fastest after the French launch',
        '  Trial sign-ups doubled in six weeks',
        'Annual contracts renewed at a rate of **94%**',
        'Cash covers 22 months at the current rate of spending',
      ],
      notes: 'Open with revenue, then hand over for the regional detail.',
    },
    {
      title: 'Revenue has grown for four quarters',
      bullets: [
        'Up 16% on last year',
        'Renewals bring two thirds',
        'The fourth quarter is on track',
      ],
      chart: {
        type: 'bar',
        labels: ['Q4', 'Q1', 'Q2', 'Q3'],
        series: [{ name: 'Revenue ($ thousand)', values: [2080, 2150, 2290, 2410] }],
      },
    },
    { title: 'Results by region', table: REGION_ROWS },
    { title: 'Looking ahead' },
    {
      title: 'Paying teams against plan',
      chart: {
        type: 'line',
        labels: ['Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep'],
        series: [
          { name: 'Actual', values: [940, 985, 1020, 1075, 1110, 1180] },
          { name: 'Plan', values: [950, 980, 1010, 1040, 1070, 1100] },
        ],
      },
    },
    {
      title: 'Where the money goes',
      chart: {
        type: 'pie',
        labels: ['Salaries', 'Marketing', 'Rent', 'Other'],
        series: [{ name: 'Costs', values: [351, 64, 39, 31] }],
      },
    },
  ],
};

export const INVOICE = `<h1>Invoice 2027-014</h1>
<p><strong>Example Studio</strong><br>12 Sample Street, Lisbon<br>billing@studio.example</p>
<h2>Billed to</h2>
<p>Example Books Ltd<br>Issued 3 March 2027, due 2 April 2027</p>
<table>
<tr><th>Description</th><th>Hours</th><th>Rate</th><th>Amount</th></tr>
<tr><td>Brand workshop and research</td><td>12</td><td>€95.00</td><td>€1,140.00</td></tr>
<tr><td>Logo and colour system</td><td>26</td><td>€95.00</td><td>€2,470.00</td></tr>
<tr><td>Catalogue layout, 48 pages</td><td>40</td><td>€80.00</td><td>€3,200.00</td></tr>
<tr><td colspan="3">VAT at 23%</td><td>€1,566.30</td></tr>
<tr><td colspan="3">Total due</td><td>€8,376.30</td></tr>
</table>
<h2>Payment</h2>
<ul><li>Pay by bank transfer within <strong>30 days</strong>.</li><li>Quote the invoice number as the reference.</li></ul>
<blockquote>Final artwork is released when payment arrives.</blockquote>
<footer>Thank you for your business.</footer>`;

export const FRUITS = 'fruit,price\napple,1.20\nbanana,0.50\ncherry,3.00';

export const SAMPLE_CONTENT = { csv: FRUITS, xlsx: BUDGET, docx: REPORT, pptx: DECK, pdf: INVOICE };

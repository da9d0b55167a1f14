/** The arguments of a `create_file` call. */
export interface FileCall {
  kind: string;
  fileName: string;
  content: unknown;
}

export const FRUIT_CSV: FileCall = {
  kind: 'csv',
  fileName: 'fruits.csv',
  content: 'fruit,price\napple,1.20\nbanana,0.50\ncherry,3.00',
};

export function createBudget(marketingFactor: number): FileCall {
  const marketing = [12_000, 14_000, 15_000, 18_000].map((cost) =>
    Math.round(cost * marketingFactor),
  );
  const costRows = [
    ['Salaries', 96_000, 96_000, 104_000, 104_000],
    ['Marketing', ...marketing],
    ['Rent', 9000, 9000, 9000, 9450],
    ['Software', 3200, 3400, 3600, 3800],
    ['Travel', 2500, 4200, 2800, 5100],
  ];
  const budgetRows = [
    ['Category', 'Q1', 'Q2', 'Q3', 'Q4', 'Year'],
    ...costRows.map((row, index) => [...row, `=SUM(B${index + 2}:E${index + 2})`]),
    ['Total', ...[...'BCDEF'].map((column) => `=SUM(${column}2:${column}6)`)],
  ];
  const headcountRows = [
    ['Team', 'January', 'December'],
    ['Engineering', 4, 5],
    ['Design', 1, 1],
    ['Sales', 1, 2],
    ['Total', '=SUM(B2:B4)', '=SUM(C2:C4)'],
  ];
  const formats = ['', ...Array<string>(5).fill('$#,##0')];
  const sheets = [
    { name: 'Budget', rows: budgetRows, formats },
    { name: 'Headcount', rows: headcountRows },
  ];
  return { kind: 'xlsx', fileName: 'budget-2027.xlsx', content: { sheets } };
}

export const INVALID_BUDGET: FileCall = { ...createBudget(1), content: { sheets: [] } };

export const PROJECT_BRIEF: FileCall = {
  kind: 'docx',
  fileName: 'project-brief.docx',
  content: {
    title: 'Project brief: online ordering',
    blocks: [
      { type: 'heading', text: 'Summary' },
      {
        type: 'paragraph',
        text: 'The bakery will take **pre-orders online** from March. The aim is to shorten the morning queue and to bake *only what is sold*.',
      },
      { type: 'heading', text: 'Goals' },
      {
        type: 'bullets',
        items: [
          'Take 30% of weekday orders online by June',
          'Cut unsold bread from 12% to 6%',
          'Keep the wait at the counter under three minutes',
        ],
      },
      { type: 'heading', text: 'Next steps' },
      {
        type: 'numbered',
        items: ['Photograph the range', 'Set collection times', 'Run a two-week trial'],
      },
      { type: 'heading', text: 'Schedule and cost' },
      {
        type: 'table',
        rows: [
          ['Phase', 'Ends', 'Cost'],
          ['Design', '29 January', '$2,400'],
          ['Build', '26 February', '$6,800'],
          ['Trial', '12 March', '$900'],
        ],
      },
    ],
  },
};

export const LAUNCH_DECK: FileCall = {
  kind: 'pptx',
  fileName: 'launch-plan.pptx',
  content: {
    title: 'Spring launch plan',
    slides: [
      {
        title: 'Why now',
        bullets: [
          'Two in three customers order from a phone',
          'The morning queue turns away 40 people a week',
          'No bakery nearby takes pre-orders',
        ],
        notes: 'Open with the queue: everyone has stood in it.',
      },
      {
        title: 'Orders double by summer',
        chart: {
          type: 'bar',
          labels: ['March', 'April', 'May', 'June'],
          series: [{ name: 'Online orders', values: [320, 450, 560, 680] }],
        },
      },
      {
        title: 'Timeline',
        table: [
          ['Milestone', 'Date', 'Team'],
          ['Trial', '1 March', 'Shop'],
          ['Public launch', '15 March', 'Marketing'],
          ['Review', '30 June', 'Finance'],
        ],
      },
      {
        title: 'Decisions for today',
        bullets: ['Approve the $10,100 budget', 'Confirm the launch date'],
      },
    ],
  },
};

export const INVOICE_PDF: FileCall = {
  kind: 'pdf',
  fileName: 'invoice-2027-014.pdf',
  content: `<h1>Invoice 2027-014</h1>
<p><strong>Issued:</strong> 8 January 2027<br><strong>Due:</strong> 7 February 2027</p>
<h2>Services</h2>
<table>
<thead><tr><th>Description</th><th>Hours</th><th>Rate</th><th>Amount</th></tr></thead>
<tbody>
<tr><td>Brand workshop</td><td>6</td><td>$120</td><td>$720</td></tr>
<tr><td>Website design</td><td>24</td><td>$95</td><td>$2,280</td></tr>
<tr><td>Menu photography</td><td>5</td><td>$80</td><td>$400</td></tr>
<tr><td><strong>Total</strong></td><td>35</td><td></td><td><strong>$3,400</strong></td></tr>
</tbody>
</table>
<h2>Payment</h2>
<p>Please pay by bank transfer within 30 days and quote the invoice number.</p>`,
};

export const LIGHTHOUSE_IMAGE: FileCall = {
  kind: 'image',
  fileName: 'lighthouse.png',
  content: 'A lighthouse on a headland at dusk, flat illustration',
};

export const WELCOME_AUDIO: FileCall = {
  kind: 'audio',
  fileName: 'welcome.wav',
  content: 'Welcome to the bakery. Your order is ready for collection.',
};

export const WAVES_VIDEO: FileCall = {
  kind: 'video',
  fileName: 'waves.mp4',
  content: 'Waves rolling past a lighthouse at dusk, slow zoom',
};

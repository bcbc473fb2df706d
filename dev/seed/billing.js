/** Jonas stays on the trial, which ends three days after seeding. */
export async function seedBilling({ robin, mara }) {
    await robin.billing.purchase('5gb-12m');
    await mara.billing.purchase('1gb-12m');
}

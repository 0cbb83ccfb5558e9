appId: com.lanyuan.app
name: A grower reads an order, a production order and the ledger
---
- runFlow: shared/launch.yaml
- tapOn:
    id: tab-me
- tapOn:
    id: me-sign-in
- runFlow: shared/sign-in.yaml
- tapOn:
    id: me-orders
- tapOn:
    id: order-card
    index: 0
- assertVisible:
    id: order-deposit
- tapOn:
    id: back
- tapOn:
    id: back
- tapOn:
    id: me-production-orders
- tapOn:
    id: production-card
    index: 0
- assertVisible:
    id: production-nursery
- tapOn:
    id: back
- tapOn:
    id: back
- tapOn:
    id: me-account
- assertVisible:
    id: account-available
- scrollUntilVisible:
    element:
      id: account-ledger
- tapOn:
    id: account-ledger
- assertVisible:
    id: ledger-entry

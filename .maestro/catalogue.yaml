appId: com.lanyuan.app
name: A visitor browses to a variety and an article
---
- runFlow: shared/launch.yaml
- tapOn:
    id: series-card
    index: 0
- tapOn:
    id: variety-card
    index: 0
- assertVisible:
    id: variety-name
- assertNotVisible:
    id: sign-in-screen
- tapOn:
    id: back
- tapOn:
    id: back
- scrollUntilVisible:
    element:
      id: catalogue-articles
- tapOn:
    id: catalogue-articles
- tapOn:
    id: article-card
    index: 0
- assertVisible:
    id: article-screen
- assertNotVisible:
    id: loading
